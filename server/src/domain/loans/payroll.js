import { monthName } from '@companion/rules/loans/months';
import { deduct, skipThrough } from '@companion/rules/loans/repayment';
import { plainAmount } from '@companion/rules/money/format';
import { insertAll } from '../../infra/db/bulk.js';
import { csvFile } from '../../infra/exports/csvFile.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { requireCurrency } from '../office/office.js';
import { announce, changeLoans, refuseOwn } from './changes.js';
import { post, requireLoan, saveLoans } from './ledger.js';
import { loansWithPeople } from './loans.js';
import { amountFormatter } from './offers.js';
import { officeToday } from './payrollCalendar.js';
import { findPayrollMonth, frozenLines, scheduledLines, whyNotExportable } from './payrollLines.js';
import { announceOffers } from './settings.js';
import { lapseSkips, waitingSkips } from './skips.js';
import { auditFinance } from './trail.js';

const CSV_HEADER = ['month', 'employeeNo', 'name', 'loan', 'loanId', 'amount', 'currency'];

// Leavers have no pay to deduct from. Their rows move on, so that none is left in a closed month.
async function passOverLeavers(tx, month) {
  const loans = await loansWithPeople(tx)
    .selectAll('loans')
    .where('status', '=', 'active')
    .where('nextMonth', '<=', month)
    .where('active', '=', false)
    .execute();
  await saveLoans(
    tx,
    loans.map((loan) => ({ ...loan, schedule: skipThrough(loan.schedule, month) })),
  );
}

async function freeze(tx, month) {
  const lines = await scheduledLines(tx, month);
  const obstacle = await whyNotExportable(tx, month, lines);
  if (obstacle) throw conflict('not_exportable', obstacle);

  await tx.db.insertInto('payrollMonths').values({ id: month, exportedAt: tx.now }).execute();
  const rows = lines.map(({ loanId, due }) => ({ month, loanId, due, amount: due }));
  await insertAll(tx.db, 'payrollLines', rows);
  await passOverLeavers(tx, month);
  await lapseSkips(tx, await waitingSkips(tx).where('month', '<=', month).execute());
  announce(
    tx,
    lines.map((line) => line.employeeId),
  );
  announceOffers(tx);
}

/** The first export freezes the month's lines; a later one gives the same lines again. */
export async function exportPayroll(context, month) {
  await changeLoans(context, async (tx) => {
    if (!(await findPayrollMonth(tx, month))) await freeze(tx, month);
    await auditFinance(tx, 'payroll.exported', null, { month });
  });
  const money = await requireCurrency(context);
  const rows = (await frozenLines(context, month)).map((line) => [
    month,
    line.employeeNo,
    line.employeeName,
    line.name,
    line.loanId,
    plainAmount(line.due, money),
    money.currency,
  ]);
  return csvFile(`payroll-deductions-${month}`, CSV_HEADER, rows);
}

async function requireExported(tx, month) {
  const exported = await findPayrollMonth(tx, month);
  if (!exported) throw conflict('not_exported', `Export ${monthName(month)} first`);
  return exported;
}

/** Records that payroll took less than was due. */
export function alterLine(context, month, loanId, { amount }) {
  return changeLoans(context, async (tx) => {
    if ((await requireExported(tx, month)).confirmedAt) {
      throw conflict(
        'already_confirmed',
        'This month is confirmed. Reverse the deduction instead.',
      );
    }
    const { employeeId } = await requireLoan(tx, loanId);
    refuseOwn(tx, employeeId);
    const isLine = (eb) => eb.and({ month, loanId });
    const line = await tx.db
      .selectFrom('payrollLines')
      .selectAll()
      .where(isLine)
      .executeTakeFirst();
    if (!line) throw notFound('Line');
    if (amount > line.due) {
      const message = `This is more than the ${(await amountFormatter(tx))(line.due)} that was due`;
      throw invalid('above_due', message, { field: 'amount' });
    }
    await tx.db.updateTable('payrollLines').set({ amount }).where(isLine).execute();
    await auditFinance(tx, 'payroll.lineAltered', employeeId, { loanId, month });
    announce(tx, []);
  });
}

/** Posts every line to the ledger, once. */
export function confirmPayroll(context, month) {
  return changeLoans(context, async (tx) => {
    if ((await requireExported(tx, month)).confirmedAt) return;
    const lines = await tx.db
      .selectFrom('payrollLines')
      .innerJoin('loans', 'loans.id', 'loanId')
      .selectAll('loans')
      .select('payrollLines.amount as deducted')
      .where('month', '=', month)
      .execute();

    const date = await officeToday(tx);
    const postings = [];
    const missed = [];
    for (const { deducted, ...loan } of lines) {
      const { paid, schedule } = deduct(loan.schedule, month, deducted);
      const entry = { kind: 'deduction', principal: -paid.principal, interest: -paid.interest };
      if (deducted > 0) postings.push({ loan, entry: { ...entry, date, month }, schedule });
      else missed.push({ ...loan, schedule });
    }
    await post(tx, postings);
    await saveLoans(tx, missed);

    await tx.db
      .updateTable('payrollMonths')
      .set({ confirmedAt: tx.now })
      .where('id', '=', month)
      .execute();
    await auditFinance(tx, 'payroll.confirmed', null, { month });
    announce(
      tx,
      lines.map((line) => line.employeeId),
    );
  });
}
