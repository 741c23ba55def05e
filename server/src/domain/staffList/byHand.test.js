import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';

const ZOE = { employeeNo: '007', name: 'Zoë Bond', email: 'Zoe@Test.example', department: 'sales' };

const pathOf = ({ id }) => `/admin/employees/${id}`;
const refused = (attempt, refusal) => expect(attempt).rejects.toMatchObject(refusal);

async function namesIn(admin, query) {
  return (await admin.get(`/admin/employees?${query}`)).items.map(({ name }) => name);
}

test('an admin adds and edits one person, and the log says what changed', async () => {
  const { admin, ben } = await startCompany();

  const zoe = await admin.post('/admin/employees', ZOE);
  expect(zoe).toMatchObject({
    email: 'zoe@test.example',
    department: 'Sales',
    roles: ['employee'],
  });
  await admin.patch(pathOf(zoe), { title: 'Agent', email: 'z@test.example', roles: ['pantry'] });

  expect((await ben.get('/employees?q=agent')).items).toMatchObject([{ id: zoe.id }]);
  const [revised, added] = (await admin.get('/admin/audit-entries')).items;
  expect(added).toMatchObject({ action: 'employee.added', subjectName: 'Zoë Bond' });
  expect(revised.details.values).toEqual({
    email: { from: 'zoe@test.example', to: 'z@test.example' },
    roles: { from: ['employee'], to: ['employee', 'pantry'] },
  });
});

test('a number or an email that is taken is refused beside its field', async () => {
  const { admin, ana } = await startCompany();
  const add = (details) => admin.post('/admin/employees', { ...ZOE, ...details });

  await refused(add({ employeeNo: 'ana' }), { status: 409, field: 'employeeNo' });
  await refused(add({ email: 'BEN@test.example' }), { status: 409, field: 'email' });
  await refused(add({ email: 'zoe' }), { status: 422, field: 'email' });
  expect((await ana.get('/me')).name).toBe('Ana Reyes');
});

test('the search finds leavers, devices, emails and numbers, a page at a time', async () => {
  const { admin, ana, ben } = await startCompany();
  await admin.put(`${pathOf(ana)}/deactivation`);

  expect(await namesIn(admin, 'view=leavers')).toEqual(['Ana Reyes']);
  expect(await namesIn(admin, 'view=devices')).toEqual(['Gate Desk']);
  expect(await namesIn(admin, 'view=roles&q=finance')).toEqual(['Fay Bell', 'Fin Ash']);
  expect(await namesIn(admin, 'q=CHO@test')).toEqual(['Cho Müller']);
  expect(await namesIn(admin, 'q=muller sales')).toEqual(['Cho Müller']);
  expect(await namesIn(admin, `limit=1&cursor=${ana.id}`)).toEqual(['Bea Fitz']);
  await refused(ben.get('/admin/employees'), { status: 403 });
});

test('the last admin keeps the role, and a person cannot become a device', async () => {
  const { admin, ana, guard } = await startCompany();

  await refused(admin.patch(pathOf(admin), { roles: [] }), { status: 409, code: 'last_admin' });
  await refused(admin.patch(pathOf(ana), { roles: ['guard'] }), { status: 422, field: 'roles' });
  const [{ id }] = (await admin.get('/admin/departments')).items;
  await refused(admin.put(`/admin/departments/${id}/approvers/${guard.id}`), { status: 422 });
  const device = await admin.post('/admin/employees', { ...ZOE, roles: ['guard'] });
  expect(device.roles).toEqual(['guard']);
});

test('a lost phone is signed out at once, and the other one stays', async () => {
  const company = await startCompany();
  const { admin, ana, ben } = company;
  const [live, [session]] = [
    await ana.listen(),
    (await admin.get(`${pathOf(ana)}/sessions`)).items,
  ];
  await admin.delete(`${pathOf(ben)}/sessions/${session.id}`);
  expect((await ana.get('/me')).id).toBe(ana.id);

  await admin.delete(`${pathOf(ana)}/sessions/${session.id}`);

  expect(await live.closed).toBe(4401);
  await refused(ana.get('/me'), { status: 401 });
  expect((await ben.get('/me')).id).toBe(ben.id);
  await admin.delete(`${pathOf(ben)}/sessions`);
  await refused(ben.get('/me'), { status: 401 });
});

test('departments are added and renamed, and approvers may come from any', async () => {
  const { admin, ana, cho } = await startCompany();
  const sales = (await admin.get('/admin/departments')).items.find(({ name }) => name === 'Sales');
  const path = `/admin/departments/${sales.id}`;

  await refused(admin.post('/admin/departments', { name: 'SALES' }), { status: 409 });
  await admin.patch(path, { name: 'Trade; North, South' });
  await admin.put(`${path}/approvers/${ana.id}`);

  expect((await ana.get('/me')).roles).toContain('approver');
  expect((await ana.get('/employees?q=trade cho')).items).toMatchObject([{ id: cho.id }]);
  expect((await admin.get(pathOf(ana))).approves).toEqual(['Trade; North, South']);
  await admin.delete(`${path}/approvers/${ana.id}`);
  expect((await ana.get('/me')).roles).toEqual(['employee']);
});
