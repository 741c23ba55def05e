import { expect, test } from 'vitest';
import { createCaller } from '../../../server/test/caller';
import { startCompanyWithLogin } from '../../../server/test/companyLogin';
import { startCompany } from '../../../server/test/startCompany';
import { openApp } from '../../test/openApp';

const statusOf = (app) => app.useAccount.getState().status;

test('signing in opens the account on the server’s clock; signing out ends the token', async () => {
  const company = await startCompanyWithLogin([{ subject: 'a', email: 'ana@test.example' }]);
  const app = await openApp(company, null, { subject: 'a' });
  expect(statusOf(app)).toBe('signedOut');

  await app.signIn();
  const token = app.disk.get('token');
  expect(app.useAccount.getState().me.name).toBe('Ana Reyes');
  expect(new Date(app.serverNow()).toISOString()).toMatch(/^2027-03-10T0(8:59|9:00)/);
  expect(app.phone.wasLoginForced).toBe(false);

  await app.signOut();
  await expect(createCaller(company.url, token).get('/me')).rejects.toMatchObject({ status: 401 });
  await app.signIn();
  expect(app.phone.wasLoginForced).toBe(true);
});

test('a sign-out made offline ends the token when the app next opens', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { online: false });
  await app.signOut();
  app.kill();

  const reopened = await openApp(company, null, { disk: app.disk });

  expect(statusOf(reopened)).toBe('signedOut');
  await expect.poll(async () => (await company.ana.request('GET', '/me')).status).toBe(401);
});

test('a dead token returns to sign-in and wipes the cache', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules: ['stores/directory'] });
  await app.directoryQuery.refetch();
  await app.flushCache();

  await company.ana.delete('/auth/session');

  await expect.poll(() => [...app.disk.keys()]).toEqual([]);
  expect(statusOf(app)).toBe('signedOut');
  expect(app.directoryQuery.get()).toEqual({});
});

test('flags and office settings arrive without a restart, and a push token is stored', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules: ['stores/notifications'] });
  await expect.poll(app.status).toBe('online');

  await company.admin.put('/admin/flags/medical', { enabled: true });
  await company.admin.patch('/admin/settings', { companyName: 'Acme' });

  await expect
    .poll(() => app.useAccount.getState().me)
    .toMatchObject({ flags: { medical: true }, office: { companyName: 'Acme' } });
  const stored = () =>
    company.transact(({ db }) => db.selectFrom('pushTokens').selectAll().execute());
  await expect.poll(stored).toMatchObject([{ employeeId: company.ana.id, platform: 'android' }]);
});
