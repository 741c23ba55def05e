import { DAY } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import { startCompany } from '../../test/startCompany.js';
import { runDueJobs } from './jobs.js';

test('a job runs once per period however many ask, and a failing one stops no other', async () => {
  const company = await startCompany({ expectErrors: true });
  const services = await company.transact(async (tx) => tx.services);
  let runs = 0;
  const jobs = [
    { name: 'broken', everyMs: DAY, run: () => Promise.reject(new Error('on purpose')) },
    { name: 'counter', everyMs: DAY, run: async () => (runs += 1) },
  ];

  await Promise.all([runDueJobs(services, jobs), runDueJobs(services, jobs)]);
  company.clock.advance(DAY - 1);
  await runDueJobs(services, jobs);
  expect(runs).toBe(1);

  company.clock.advance(1);
  await runDueJobs(services, jobs);
  expect(runs).toBe(2);
  expect(company.errors().map(({ job }) => job)).toEqual(['broken', 'broken']);
});
