import { expect } from 'vitest';
import { openLending } from './loans.js';
import { startCompany } from './startCompany.js';

/** A company for one test, with the steps of `openLending` beside its people. */
export async function startLending(productRules, options) {
  const company = await startCompany(options);
  return { ...company, ...(await openLending(company, productRules)) };
}

export function refused(attempt, refusal) {
  return expect(attempt).rejects.toMatchObject(refusal);
}
