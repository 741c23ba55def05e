import { MAX_MONTHS } from './limits.js';
import { monthName } from './months.js';
import { buildSchedule } from './schedule.js';

export function termsOfExisting({ annualRatePercent, method }) {
  return {
    annualRatePercent: annualRatePercent ?? 0,
    method: method ?? 'reducing',
    instalmentUnit: 1,
  };
}

/** What is left of a loan that began before this app. `months` counts the deductions to come. */
export function scheduleOfExisting(loan) {
  return buildSchedule({
    ...termsOfExisting(loan),
    amount: loan.balance,
    originalAmount: loan.amount,
    months: loan.months,
    instalment: loan.instalment ?? undefined,
  });
}

/** Why such a loan's figures cannot be right, as `{ field, message }`, or undefined. */
export function whyImpossible(loan, earliestMonth) {
  const { amount, balance, months, instalment, nextMonth } = loan;
  if (balance > amount)
    return { field: 'balance', message: 'The balance is above the amount lent' };
  if (!(months >= 1 && months <= MAX_MONTHS)) {
    return { field: 'months', message: `The months left must be from 1 to ${MAX_MONTHS}` };
  }
  if (nextMonth && nextMonth < earliestMonth) {
    const message = `The next deduction cannot be before ${monthName(earliestMonth)}`;
    return { field: 'nextMonth', message };
  }
  const rows = scheduleOfExisting(loan);
  if (instalment && (!rows || rows.at(-1).amount >= 2 * instalment)) {
    const message = 'This instalment does not repay the balance in the months left';
    return { field: 'instalment', message };
  }
  if (!rows) return { field: 'balance', message: 'The balance is too small for that many months' };
  return undefined;
}
