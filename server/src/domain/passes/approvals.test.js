import { expect, test } from 'vitest';
import { decide, officeTime, race, requestPass } from '../../../test/passes.js';
import { startCompany } from '../../../test/startCompany.js';

// Approves Engineering's passes from another department.
const SECOND_APPROVER = { flo: { department: 'Sales', approves: ['Engineering'] } };

test('an approver sees the department’s requests, soonest first and without their codes', async () => {
  const { ana, ben, cho, dee } = await startCompany();
  const later = await requestPass(ana, { exitAt: officeTime('15:00') });
  const sooner = await requestPass(ben);
  await requestPass(cho);

  const { items } = await dee.get('/gate-approvals');

  expect(items).toMatchObject([
    { id: sooner.id, reason: 'Dentist', employee: { name: 'Ben Okoro' } },
    { id: later.id },
  ]);
  expect(JSON.stringify(items)).not.toContain(sooner.code);
  expect((await dee.get('/notifications')).items[0]).toMatchObject({
    title: 'Ben Okoro asks for a gate pass',
    body: 'Leaving Wed 10 Mar, 14:00',
    link: '/gate-approvals',
  });
});

test.each(['approved', 'rejected'])('a pass that is %s carries the comment', async (status) => {
  const { ana, dee } = await startCompany();
  const pass = await requestPass(ana);

  expect(await decide(dee, pass, status, ' See me first ')).not.toHaveProperty('code');

  expect(await ana.get(`/gate-passes/${pass.id}`)).toMatchObject({
    status,
    comment: 'See me first',
    approver: { name: 'Dee Park' },
  });
  expect((await ana.get('/notifications')).items).toMatchObject([
    { title: `Your gate pass was ${status}`, link: `/gate-passes/${pass.id}` },
  ]);
  expect((await dee.get('/gate-approvals')).items).toEqual([]);
  expect((await dee.get('/gate-approvals?view=earlier')).items).toMatchObject([{ id: pass.id }]);
});

test('only the holder and the department’s approvers hear of a decision', async () => {
  const { ana, ben, dee, eli, admin, guard } = await startCompany();
  const pass = await requestPass(ana);
  const [holder, approver, ...others] = await Promise.all(
    [ana, dee, ben, eli, admin, guard].map((person) => person.listen()),
  );

  await decide(dee, pass);

  for (const live of [holder, approver]) {
    expect(await live.next('pass.status')).toEqual({
      id: pass.id,
      kind: 'gate',
      status: 'approved',
    });
  }
  for (const live of others) expect(await live.drain()).toEqual([]);
});

test('nobody but the department’s approvers can decide', async () => {
  const { ana, ben, eli, admin } = await startCompany();
  const pass = await requestPass(ana);

  await expect(decide(eli, pass)).rejects.toMatchObject({ status: 404 });
  for (const person of [ana, ben, admin]) {
    await expect(decide(person, pass)).rejects.toMatchObject({ status: 403 });
    await expect(person.get('/gate-approvals')).rejects.toMatchObject({ status: 403 });
  }
});

test('an approver’s own pass is not theirs to count, list or decide', async () => {
  const company = await startCompany();
  const { dee } = company;
  const { flo } = await company.addPeople(SECOND_APPROVER);
  const pass = await requestPass(dee);

  expect((await dee.get('/home')).counts.approvals).toBe(0);
  expect((await dee.get('/gate-approvals')).items).toEqual([]);
  await expect(decide(dee, pass)).rejects.toMatchObject({ status: 422, code: 'own_pass' });
  expect((await flo.get('/home')).counts.approvals).toBe(1);
  expect((await decide(flo, pass)).status).toBe('approved');
});

test('when two approvers decide at once, the first decision wins', async () => {
  const company = await startCompany();
  const { ana, dee } = company;
  const { flo } = await company.addPeople(SECOND_APPROVER);

  for (let round = 1; round <= 10; round += 1) {
    const pass = await requestPass(ana);
    const outcomes = await race([decide(dee, pass, 'approved'), decide(flo, pass, 'rejected')]);

    expect(outcomes.toSorted()).toEqual(['not_pending', 'ok']);
    expect(await ana.get(`/gate-passes/${pass.id}`)).toMatchObject(
      outcomes[0] === 'ok'
        ? { status: 'approved', approverId: dee.id }
        : { status: 'rejected', approverId: flo.id },
    );
    expect((await ana.get('/notifications')).items).toHaveLength(round);
  }
});
