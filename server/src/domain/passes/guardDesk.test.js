import { formatCode } from '@companion/rules/passes/codes';
import { expect, test } from 'vitest';
import {
  approvedPass,
  decide,
  inviteGuest,
  lookUp,
  officeTime,
  race,
  record,
  requestPass,
} from '../../../test/passes.js';
import { startCompany } from '../../../test/startCompany.js';

const AT_THE_GATE = { now: officeTime('13:55') };

test('the first record is exit, the second is return, and then the pass is used', async () => {
  const company = await startCompany(AT_THE_GATE);
  const { ana, guard, clock } = company;
  const pass = await approvedPass(company);

  expect(await lookUp(guard, pass)).toEqual(await lookUp(guard, pass));
  await expect(record(guard, pass, 'return')).rejects.toMatchObject({ code: 'wrong_step' });
  expect((await record(guard, pass, 'exit')).verdict).toEqual({ valid: true, step: 'return' });
  await expect(record(guard, pass, 'exit')).rejects.toMatchObject({
    status: 409,
    message: 'The exit was already recorded at 13:55',
  });
  clock.set(officeTime('15:30'));
  await record(guard, pass, 'return');

  expect(await ana.get(`/gate-passes/${pass.id}`)).toMatchObject({
    status: 'used',
    scannedOutAt: officeTime('13:55'),
    scannedInAt: officeTime('15:30'),
  });
  expect((await lookUp(guard, pass)).verdict.message).toBe('This pass has already been used');
});

test('a gate pass is green from 30 minutes before its exit to the end of that day', async () => {
  const company = await startCompany();
  const { guard, clock } = company;
  const pass = await approvedPass(company);
  const verdictAt = async (instant) => (clock.set(instant), (await lookUp(guard, pass)).verdict);

  expect(await verdictAt(officeTime('13:29:59.999'))).toMatchObject({
    valid: false,
    message: 'This pass is not valid until Wed 10 Mar, 13:30',
  });
  await expect(record(guard, pass, 'exit')).rejects.toMatchObject({ code: 'pass_not_valid' });
  expect(await verdictAt(officeTime('13:30'))).toEqual({ valid: true, step: 'exit' });
  expect(await verdictAt(officeTime('23:59:59.999'))).toMatchObject({ valid: true });
  expect(await verdictAt(officeTime('00:00', 1))).toMatchObject({ problem: 'expired' });
  await expect(record(guard, pass, 'exit')).rejects.toMatchObject({ code: 'pass_not_valid' });
});

test('a pass that is not approved is red, with the reason', async () => {
  const { ana, dee, guard } = await startCompany(AT_THE_GATE);
  const [pending, rejected, withdrawn] = await Promise.all([1, 2, 3].map(() => requestPass(ana)));
  await decide(dee, rejected, 'rejected');
  await ana.delete(`/gate-passes/${withdrawn.id}`);

  for (const [pass, message] of [
    [pending, 'This pass has not been approved yet'],
    [rejected, 'This pass was rejected'],
    [withdrawn, 'This pass was withdrawn'],
  ]) {
    expect((await lookUp(guard, pass)).verdict).toMatchObject({ valid: false, message });
    await expect(record(guard, pass, 'exit')).rejects.toMatchObject({ status: 409, message });
  }
});

test('the guard sees who and when, but no reason or comment, and nobody else may scan', async () => {
  const { ana, dee, admin, guard, logs } = await startCompany(AT_THE_GATE);
  const pass = await requestPass(ana);
  await decide(dee, pass, 'approved', 'Get well');

  const replies = [await lookUp(guard, pass), await record(guard, pass, 'exit')];

  expect(replies[0]).toMatchObject({
    kind: 'gate',
    employee: { name: 'Ana Reyes' },
    exitAt: pass.exitAt,
  });
  expect(JSON.stringify([replies, logs])).not.toMatch(new RegExp(`Dentist|Get well|${pass.code}`));
  for (const person of [ana, dee, admin]) {
    await expect(lookUp(person, pass)).rejects.toMatchObject({ status: 403 });
    await expect(record(person, pass, 'return')).rejects.toMatchObject({ status: 403 });
  }
});

test('a typed code is accepted in any case and spacing, but only whole', async () => {
  const company = await startCompany(AT_THE_GATE);
  const { id, code } = await approvedPass(company);
  const type = (typed) => lookUp(company.guard, { code: typed });

  for (const typed of [
    ` ${formatCode(code).toLowerCase()}\n`,
    formatCode(code).replaceAll(' ', '-'),
  ]) {
    expect((await type(typed)).id).toBe(id);
  }
  await expect(type(code.slice(1))).rejects.toMatchObject({ status: 422, field: 'code' });
  await expect(type('0'.repeat(32))).rejects.toMatchObject({
    status: 404,
    message: 'No pass has this code',
  });
});

test('when two guards record the same step at once, the pass advances once', async () => {
  const company = await startCompany(AT_THE_GATE);
  const { ana, guard } = company;
  const { sideGate } = await company.addPeople({ sideGate: { roles: ['guard'] } });

  for (let round = 0; round < 5; round += 1) {
    const guest = await inviteGuest(ana, { validTo: officeTime('18:00') });
    for (const [pass, first, second] of [
      [await approvedPass(company), 'exit', 'return'],
      [guest, 'entry', 'exit'],
    ]) {
      const outcomes = await race([guard, sideGate].map((desk) => record(desk, pass, first)));
      expect(outcomes.toSorted()).toEqual(['already_recorded', 'ok']);
      expect((await lookUp(guard, pass)).verdict).toEqual({ valid: true, step: second });
    }
  }
});

test('a withdrawal and an exit at once have one winner', async () => {
  const company = await startCompany(AT_THE_GATE);
  const { ana, guard } = company;

  for (let round = 0; round < 5; round += 1) {
    const pass = await approvedPass(company);
    const outcomes = await race([
      ana.delete(`/gate-passes/${pass.id}`),
      record(guard, pass, 'exit'),
    ]);
    expect([
      ['ok', 'pass_not_valid'],
      ['already_left', 'ok'],
    ]).toContainEqual(outcomes);
  }
});

test('a leaver’s passes stop working at once, and leave the approver’s list', async () => {
  const company = await startCompany(AT_THE_GATE);
  const { ana, ben, dee, admin, guard } = company;
  const approved = await approvedPass(company);
  const guest = await inviteGuest(ana, { validTo: officeTime('18:00') });
  const [, bens] = [await requestPass(ana), await requestPass(ben)];

  await admin.put(`/admin/employees/${ana.id}/deactivation`);

  expect((await lookUp(guard, approved)).verdict.problem).toBe('cancelled');
  expect((await lookUp(guard, guest)).verdict.problem).toBe('revoked');
  expect((await dee.get('/gate-approvals')).items).toMatchObject([{ id: bens.id }]);
  expect((await dee.get('/notifications')).items).toHaveLength(1);
});
