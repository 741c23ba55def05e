import { expect, test, vi } from 'vitest';
import { startLending } from '../../../server/test/startLending.js';
import { openApp } from '../../test/openApp';

function load(app, names) {
  return Promise.all(names.map((name) => app[name].refetch()));
}

test('a phone keeps one’s loans sealed, and neither offers nor finance’s lists at all', async () => {
  const company = await startLending();
  await company.lend(company.finance, 31_337, 3);
  await company.ask(company.ana, 30_000, 3);
  const disk = new Map();
  const modules = ['stores/loans', 'stores/finance'];
  const app = await openApp(company, company.finance, { modules, disk });

  const queries = ['ownLoansQuery', 'ownRequestsQuery', 'offersQuery', 'requestsQuery'];
  await load(app, queries);
  await app.flushCache();

  expect(queries.map((name) => app[name].get().data.items.length)).toEqual([1, 1, 1, 1]);
  const kept = [...disk].filter(([key]) => /\/(loan|finance)[^/]*$/.test(key));
  expect(kept.map(([key, text]) => [key.split('/').at(-1), text.slice(0, 7)]).sort()).toEqual([
    ['loanRequests', 'sealed:'],
    ['loans', 'sealed:'],
  ]);
});

test('offers follow a change of pay without being asked for again', async () => {
  const company = await startLending();
  const { offersQuery } = await openApp(company, company.ana, { modules: ['stores/loans'] });
  const maximum = () => offersQuery.get().data?.items[0].maxAmount;
  offersQuery.watch();
  await vi.waitFor(() => expect(maximum()).toBe(1_200_000), 10_000);

  await company.setPay(company.ana, { netPay: 500_000 });

  await vi.waitFor(() => expect(maximum()).toBe(1_500_000), 10_000);
});
