import { expect, test, vi } from 'vitest';
import { claim, openMedical } from '../../../server/test/medical.js';
import { startCompany } from '../../../server/test/startCompany.js';
import { openApp } from '../../test/openApp';

const modules = ['stores/medical'];

test('one’s own cover and claims are kept sealed for offline, and the queue not at all', async () => {
  const company = await startCompany();
  await openMedical(company);
  await claim(company.ana, { memberName: 'Léo Reyes' });
  await claim(company.benefits, { amount: 12345 });

  const app = await openApp(company, company.benefits, { modules });
  const queries = [app.coverQuery, app.claimsQuery, app.claimsToReviewQuery];
  for (const query of queries) query.watch();
  await vi.waitFor(() => expect(queries.every((query) => query.get().data)).toBe(true), 5000);
  await app.flushCache();
  app.kill();
  expect([...app.disk.values()].join()).not.toMatch(/Léo|Gold|"amount"/);

  const offline = await openApp(company, null, { modules, disk: app.disk, online: false });
  expect(offline.coverQuery.get().data.planName).toBe('Gold');
  expect(offline.claimsQuery.get().data.items).toMatchObject([{ amount: 12345 }]);
  expect(offline.claimsToReviewQuery.get().data).toBeUndefined();
});
