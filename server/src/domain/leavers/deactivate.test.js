import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';

const deactivate = (admin, { id }) => admin.put(`/admin/employees/${id}/deactivation`);

test('a leaver loses their token, socket and place in the directory at once', async () => {
  const { admin, ana, ben } = await startCompany();
  const live = await ana.listen();

  await deactivate(admin, ana);

  await expect(ana.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(await live.closed).toBe(4401);
  expect((await ben.get('/employees?q=reyes')).items).toEqual([]);
  expect((await ben.get(`/employees/${ana.id}`)).active).toBe(false);
  expect((await admin.get('/admin/audit-entries')).items[0]).toMatchObject({
    action: 'employee.deactivated',
    actorName: 'Adam Min',
    subjectId: ana.id,
  });
});

test('only an admin deactivates, and one admin always remains', async () => {
  const company = await startCompany();
  const { admin, ana, ben } = company;
  await expect(deactivate(ana, ben)).rejects.toMatchObject({ status: 403 });
  await expect(deactivate(admin, admin)).rejects.toMatchObject({ status: 409, code: 'last_admin' });

  const { second } = await company.addPeople({ second: { roles: ['admin'] } });
  const race = await Promise.allSettled([deactivate(admin, second), deactivate(second, admin)]);

  expect(race.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
