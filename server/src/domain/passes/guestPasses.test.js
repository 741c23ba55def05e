import { expect, test } from 'vitest';
import { inviteGuest, lookUp, officeTime, record } from '../../../test/passes.js';
import { startCompany } from '../../../test/startCompany.js';

test('a window must run forwards, and may last 24 hours and no longer', async () => {
  const { ana } = await startCompany();
  const until = (validTo) => inviteGuest(ana, { validTo });

  await expect(until(officeTime('11:00'))).rejects.toMatchObject({
    status: 422,
    message: 'The end must be after the start',
  });
  await expect(until(officeTime('11:00:00.001', 1))).rejects.toMatchObject({
    status: 422,
    message: 'A guest pass can last up to 24 hours',
  });
  for (const validTo of [officeTime('11:01'), officeTime('11:00', 1)]) {
    expect(await until(validTo)).toMatchObject({ status: 'active', hostId: ana.id, validTo });
  }
});

test('a guest pass is green only inside its window', async () => {
  const { ana, guard, clock } = await startCompany();
  const pass = await inviteGuest(ana);
  const verdictAt = async (time) => (
    clock.set(officeTime(time)),
    (await lookUp(guard, pass)).verdict
  );

  expect(await verdictAt('10:59:59.999')).toEqual({
    valid: false,
    problem: 'early',
    message: 'This pass is not valid until Wed 10 Mar, 11:00',
  });
  expect(await verdictAt('11:00')).toEqual({ valid: true, step: 'entry' });
  expect(await verdictAt('12:59:59.999')).toMatchObject({ valid: true });
  expect(await verdictAt('13:00')).toMatchObject({ valid: false, problem: 'expired' });
  await expect(record(guard, pass, 'entry')).rejects.toMatchObject({ code: 'pass_not_valid' });
});

test('the first record is entry and tells the host; the second is exit', async () => {
  const { ana, guard } = await startCompany({ now: officeTime('11:05') });
  const pass = await inviteGuest(ana);

  await expect(record(guard, pass, 'exit')).rejects.toMatchObject({ code: 'wrong_step' });
  expect(await record(guard, pass, 'entry')).toMatchObject({
    kind: 'guest',
    guestName: 'Gus Tavo',
    host: { name: 'Ana Reyes' },
    status: 'active',
    scannedInAt: officeTime('11:05'),
  });
  expect((await record(guard, pass, 'exit')).status).toBe('used');

  expect((await ana.get('/notifications')).items).toMatchObject([
    {
      title: 'Gus Tavo has arrived',
      body: 'Your guest came in at 11:05',
      link: `/guest-passes/${pass.id}`,
    },
  ]);
});

test('only its host can read or revoke a pass, and a revoked one is red', async () => {
  const { ana, ben, admin, guard } = await startCompany({ now: officeTime('11:05') });
  const pass = await inviteGuest(ana);
  const path = `/guest-passes/${pass.id}`;

  for (const other of [ben, admin]) {
    expect((await other.get('/guest-passes')).items).toEqual([]);
    await expect(other.get(path)).rejects.toMatchObject({ status: 404 });
    await expect(other.delete(path)).rejects.toMatchObject({ status: 404 });
  }
  expect((await ana.delete(path)).status).toBe('revoked');
  await expect(ana.delete(path)).rejects.toMatchObject({ status: 409 });
  expect((await lookUp(guard, pass)).verdict.message).toBe('This pass was revoked');
});

test('an admin follows who is expected, without the codes', async () => {
  const { ana, ben, admin, clock } = await startCompany();
  const [adminLive, benLive] = await Promise.all([admin.listen(), ben.listen()]);
  const tomorrow = await inviteGuest(ana, {
    validFrom: officeTime('09:00', 1),
    validTo: officeTime('10:00', 1),
  });
  const today = await inviteGuest(ana);
  const listed = async (view) => (await admin.get(`/admin/guest-passes?view=${view}`)).items;

  expect(await adminLive.next('pass.status')).toEqual({
    id: tomorrow.id,
    kind: 'guest',
    status: 'active',
  });
  expect(await benLive.drain()).toEqual([]);
  expect(await listed('current')).toMatchObject([{ id: today.id }, { id: tomorrow.id }]);
  expect(JSON.stringify(await listed('current'))).not.toContain(today.code);
  await expect(ben.get('/admin/guest-passes')).rejects.toMatchObject({ status: 403 });

  clock.set(officeTime('13:00'));
  expect(await listed('current')).toMatchObject([{ id: tomorrow.id }]);
  expect(await listed('earlier')).toMatchObject([{ id: today.id, status: 'expired' }]);
});
