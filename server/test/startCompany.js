import { expect, onTestFinished } from 'vitest';
import { openCompany } from './company.js';

/** `openCompany` for one test, which also fails if the server logged an error. */
export async function startCompany(options = {}) {
  const company = await openCompany(options);
  onTestFinished(async () => {
    await company.close();
    if (!options.expectErrors) expect(company.errors()).toEqual([]);
  });
  return company;
}
