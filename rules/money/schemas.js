import { z } from 'zod';
import { MAX_AMOUNT } from './limits.js';

/** Whole minor units, above zero unless `allowZero`. */
export function moneyAmount(label, { allowZero = false } = {}) {
  return z
    .int({
      error: ({ input }) =>
        input === null || input === undefined
          ? `${label} is required`
          : `${label} must be a whole number of minor units`,
    })
    .min(allowZero ? 0 : 1, `${label} must be ${allowZero ? 'zero or more' : 'above zero'}`)
    .max(MAX_AMOUNT, `${label} is too large`);
}
