import { matcherFor } from '@companion/rules/common/fold';
import { monthName, monthOf, shiftMonth } from '@companion/rules/loans/months';
import { totalOf } from '@companion/rules/loans/schedule';
import { loansWithPeople } from './loans.js';
import { earliestOpenMonth, latestExport, officeToday } from './payrollCalendar.js';
import { waitingSkips } from './skips.js';
import { auditLookAtPay } from './trail.js';

function selectLines(context) {
  return loansWithPeople(context)
    .select(['loans.id as loanId', 'loans.name', 'employeeId', 'employeeNo'])
    .select('employees.name as employeeName')
    .orderBy('employeeNo')
    .orderBy('loans.id');
}

function beingDeducted(loans) {
  return loans.where('status', '=', 'active').where('active', '=', true);
}

export function findPayrollMonth({ db }, month) {
  return db.selectFrom('payrollMonths').selectAll().where('id', '=', month).executeTakeFirst();
}

export async function scheduledLines(context, month) {
  const loans = await beingDeducted(selectLines(context))
    .select('schedule')
    .where('nextMonth', '<=', month)
    .execute();
  return loans.flatMap(({ schedule, ...line }) => {
    const due = schedule.find((row) => row.month === month)?.amount;
    return due ? { ...line, due, amount: due } : [];
  });
}

export function frozenLines(context, month) {
  return selectLines(context)
    .innerJoin('payrollLines', 'payrollLines.loanId', 'loans.id')
    .select(['due', 'payrollLines.amount'])
    .where('month', '=', month)
    .execute();
}

async function firstMonthDue(context) {
  const { month } = await beingDeducted(loansWithPeople(context))
    .select((eb) => eb.fn.min('nextMonth').as('month'))
    .executeTakeFirst();
  return month;
}

/** Months run one at a time and in order, so that no deduction is lost or taken twice. */
export async function whyNotExportable(context, month, lines) {
  if (lines.length === 0) return `Nothing is due in ${monthName(month)}`;
  const latest = await latestExport(context);
  if (latest && !latest.confirmedAt) return `Confirm ${monthName(latest.id)} first`;
  const first = await firstMonthDue(context);
  if (first < month) return `Export and confirm ${monthName(first)} first`;
  const opensIn = shiftMonth(month, -1);
  if (opensIn > monthOf(await officeToday(context))) {
    return `${monthName(month)} can be exported from ${monthName(opensIn)}`;
  }
  return null;
}

function statusOf(exported) {
  if (!exported) return 'open';
  return exported.confirmedAt ? 'confirmed' : 'exported';
}

/** The month that is next to export, if none awaits confirming, and then every exported one. */
export async function listPayrollMonths(context) {
  const exported = await context.db
    .selectFrom('payrollMonths')
    .selectAll()
    .orderBy('id', 'desc')
    .execute();
  const items = exported.map((row) => ({ month: row.id, status: statusOf(row) }));
  if (items[0]?.status === 'exported') return { items };
  const month = (await firstMonthDue(context)) ?? (await earliestOpenMonth(context));
  return { items: [{ month, status: 'open' }, ...items] };
}

/** A month's totals and a page of its lines: as scheduled until it is exported, then as frozen. */
export async function readPayrollMonth(context, month, { q = '', cursor, limit }) {
  const exported = await findPayrollMonth(context, month);
  const lines = await (exported ? frozenLines : scheduledLines)(context, month);
  const skips = await waitingSkips(context).where('month', '=', month).execute();
  if (lines.length > 0) await auditLookAtPay(context, 'payroll');

  const matches = matcherFor(q);
  const found = q
    ? lines.filter((line) => matches(`${line.employeeName} ${line.employeeNo}`))
    : lines;
  const start = found.findIndex((line) => line.loanId === cursor) + 1;
  const items = found.slice(start, start + limit);
  return {
    month,
    status: statusOf(exported),
    count: lines.length,
    due: totalOf(lines, 'due'),
    total: totalOf(lines),
    waitingSkips: skips.length,
    obstacle: exported ? null : await whyNotExportable(context, month, lines),
    items,
    nextCursor: start + limit < found.length ? items.at(-1).loanId : undefined,
  };
}
