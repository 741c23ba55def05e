import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';

async function namesFor(person, q) {
  const { items } = await person.get(`/employees?${new URLSearchParams({ q })}`);
  return items.map(({ name }) => name);
}

test('search ignores case and accents, covers every field, and takes no patterns', async () => {
  const { ben } = await startCompany();

  expect(await namesFor(ben, 'MULLER')).toEqual(['Cho Müller']);
  expect(await namesFor(ben, 'sales')).toEqual(['Cho Müller', 'Eli Stone']);
  expect(await namesFor(ben, '101 engineer')).toEqual(['Ana Reyes']);
  expect(await namesFor(ben, '%')).toEqual([]);
});

test('paging passes everyone once, in name order', async () => {
  const { ana } = await startCompany();
  const names = [];

  for (let cursor = ''; cursor !== undefined;) {
    const page = await ana.get(`/employees?limit=4${cursor && `&cursor=${cursor}`}`);
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  }

  expect(names).toHaveLength(11);
  expect(names).toEqual([...names].sort());
});

test('an entry shows no email, subject or roles', async () => {
  const { ana, ben } = await startCompany();

  expect(await ben.get(`/employees/${ana.id}`)).toEqual({
    id: ana.id,
    name: 'Ana Reyes',
    title: 'Engineer',
    department: 'Engineering',
    departmentId: expect.any(String),
    phoneExt: '101',
    avatarUrl: null,
    active: true,
  });
});

test('a guard-only account is a device: it has no entry and no directory', async () => {
  const { ana, guard } = await startCompany();

  expect((await guard.get('/me')).roles).toEqual(['guard']);
  await expect(guard.get('/employees')).rejects.toMatchObject({ status: 403 });
  await expect(ana.get(`/employees/${guard.id}`)).rejects.toMatchObject({ status: 404 });
});

test('the approver role follows from the department', async () => {
  const { dee } = await startCompany();

  expect((await dee.get('/me')).roles).toEqual(['employee', 'approver']);
});
