import { expect, test } from 'vitest';
import { startCompany } from '../../../server/test/startCompany';
import { createFakeSocket } from '../../test/fakeSocket';
import { openApp } from '../../test/openApp';

const modules = ['stores/directory', 'stores/createQuery'];
const namesIn = (app, params) => app.directoryQuery.get(params).data?.items.map(({ name }) => name);

test('a watched list loads with one request, follows events, and catches up after a gap', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules });
  const sales = { q: 'sales' };
  app.directoryQuery.watch(sales);
  await expect.poll(() => namesIn(app, sales)).toEqual(['Cho Müller', 'Eli Stone']);
  expect(app.requests.filter((request) => request === 'GET /employees')).toHaveLength(1);

  await company.addPeople({ Live: { department: 'Sales' } });
  await expect.poll(() => namesIn(app, sales)).toContain('Live');

  app.setOnline(false);
  await company.addPeople({ Missed: { department: 'Sales' } });
  app.setOnline(true);
  await expect.poll(() => namesIn(app, sales)).toContain('Missed');
});

test('a refetch keeps every page that was loaded', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules });
  const params = { limit: 3 };
  await app.directoryQuery.refetch(params);
  await expect
    .poll(async () => (await app.directoryQuery.loadMore(params), namesIn(app, params).length))
    .toBe(6);

  await company.addPeople({ Aaron: {} });
  await app.directoryQuery.refetch(params);

  expect(namesIn(app, params)).toEqual([
    'Aaron',
    'Adam Min',
    'Ana Reyes',
    'Bea Fitz',
    'Ben Okoro',
    'Cho Müller',
  ]);
});

test('what was loaded is there at once when the app reopens offline', async () => {
  const company = await startCompany();
  const first = await openApp(company, company.ana, { modules });
  await first.directoryQuery.refetch();
  await first.flushCache();
  first.kill();

  const second = await openApp(company, null, { modules, disk: first.disk, online: false });

  expect(second.useAccount.getState().status).toBe('signedIn');
  expect(namesIn(second)).toContain('Ben Okoro');
});

test('private queries reach the disk encrypted or not at all', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules });
  const define = ({ createQuery }, keep) =>
    createQuery({ name: keep, keep, fetch: async () => ({ marker: `secret-${keep}` }) });
  for (const keep of ['encrypted', 'memory']) await define(app, keep).refetch();
  await app.flushCache();
  app.kill();

  const reopened = await openApp(company, null, { modules, disk: app.disk });

  expect([...app.disk.values()].join()).not.toContain('secret');
  expect(define(reopened, 'encrypted').get().data).toEqual({ marker: 'secret-encrypted' });
  expect(define(reopened, 'memory').get().data).toBeUndefined();
});

test('a burst of events causes few fetches, and the last one is never missed', async () => {
  const company = await startCompany();
  const socket = createFakeSocket();
  const app = await openApp(company, company.ana, { modules, openSocket: socket.openSocket });
  let [version, fetches] = [0, 0];
  const query = app.createQuery({
    name: 'burst',
    refetchOn: { changed: true },
    fetch: async () => ({ version, fetches: ++fetches }),
  });
  await expect.poll(app.status).toBe('online');
  query.watch();

  for (version = 1; version < 100; version += 1) socket.emit('changed', {});

  await expect.poll(() => query.get().data).toEqual({ version: 100, fetches: 2 });
});

test('a record that the server now refuses leaves the screen; a lost connection does not', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules });
  const ben = { id: company.ben.id };
  await app.employeeQuery.refetch(ben);

  app.phone.faultFor = () => 'reply';
  await app.employeeQuery.refetch(ben);
  expect(app.employeeQuery.get(ben)).toMatchObject({
    data: { name: 'Ben Okoro' },
    error: { code: 'unreachable' },
  });

  app.phone.faultFor = undefined;
  await company.transact(({ db }) =>
    db.deleteFrom('employeeRoles').where('employeeId', '=', ben.id).execute(),
  );
  await app.employeeQuery.refetch(ben);
  expect(app.employeeQuery.get(ben)).toMatchObject({ data: undefined, error: { status: 404 } });
});

test('more entries than are remembered can be watched at once, and twice', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules });
  const query = app.createQuery({ name: 'echo', fetch: async (params) => params });

  for (let id = 0; id < 25; id += 1) query.watch({ id });
  query.watch({ id: 0 });

  await expect.poll(() => query.get({ id: 0 }).data).toEqual({ id: 0 });
});
