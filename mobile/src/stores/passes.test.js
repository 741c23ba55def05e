import { expect, test } from 'vitest';
import { approvedPass, requestPass } from '../../../server/test/passes';
import { startCompany } from '../../../server/test/startCompany';
import { openApp } from '../../test/openApp';

const modules = ['stores/home', 'stores/passes'];
const savedText = (app) => [...app.disk.values()].join();

test('an approved pass is readable offline, even if its page was never opened', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules });
  app.homeQuery.watch();
  await expect.poll(() => app.homeQuery.get().data).toBeDefined();
  expect(app.requests).not.toContain('GET /gate-passes');

  const { code } = await approvedPass(company);
  await expect.poll(() => savedText(app), { timeout: 10_000 }).toContain(code);
  app.kill();

  const reopened = await openApp(company, null, { modules, disk: app.disk, online: false });
  expect(reopened.passQueries.gate.list.get().data.items).toMatchObject([
    { code, status: 'approved' },
  ]);
});

test('the approver’s queue is live, and stays off the phone’s disk', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.dee, { modules });
  const reasons = () => app.approvalsQuery.get().data?.items.map(({ reason }) => reason);
  app.approvalsQuery.watch();
  app.passQueries.gate.list.watch();
  await expect.poll(reasons).toEqual([]);

  await requestPass(company.ana);

  await expect.poll(reasons).toEqual(['Dentist']);
  await app.flushCache();
  expect(savedText(app)).not.toContain('Dentist');
});
