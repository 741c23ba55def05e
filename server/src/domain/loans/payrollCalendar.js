import { firstDeductionMonth, laterOf, monthOf, shiftMonth } from '@companion/rules/loans/months';
import { requireCalendar } from '../office/office.js';
import { readLoanSettings } from './settings.js';

export async function officeToday(context) {
  return (await requireCalendar(context)).dateOf(context.now);
}

/** Months run in order, so only the latest export can be waiting to be confirmed. */
export function latestExport({ db }) {
  return db
    .selectFrom('payrollMonths')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** This month, or the one after the latest export if that is later. */
export async function earliestOpenMonth(context) {
  const latest = await latestExport(context);
  return laterOf(monthOf(await officeToday(context)), latest && shiftMonth(latest.id, 1));
}

export async function firstMonthFor(context, paidOn) {
  const { cutOffDay } = await readLoanSettings(context);
  return firstDeductionMonth(paidOn, {
    cutOffDay,
    lastExported: (await latestExport(context))?.id,
  });
}

/** The row of a loan that has gone to payroll and is not confirmed yet, if any. */
export async function rowWithPayroll(context, { schedule: [next] }) {
  const latest = await latestExport(context);
  return latest && next?.month === latest.id ? next : undefined;
}
