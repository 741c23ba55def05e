import { monthName, monthsWithin } from '@companion/rules/loans/months';
import { repayEarly, startingIn } from '@companion/rules/loans/repayment';
import { conflict, invalid } from '../../infra/refusal.js';
import { requireCalendar } from '../office/office.js';
import { findActor } from '../people/accounts.js';
import { alertBorrower, announce, changeLoans, refuseOwn } from './changes.js';
import { entriesOf, post, requireLoan, saveLoans } from './ledger.js';
import { readLoan } from './loans.js';
import { amountFormatter } from './offers.js';
import { findPayProfile } from './payProfiles.js';
import { firstMonthFor, officeToday, rowWithPayroll } from './payrollCalendar.js';
import { lapseSkipsOf } from './skips.js';
import { auditFinance } from './trail.js';

const WRONG_STATUS = {
  approved: 'This loan has not been paid out',
  active: 'This loan has already been paid out',
  settled: 'This loan is already settled',
  writtenOff: 'This loan has been written off',
  cancelled: 'This loan was cancelled',
};

/** Finance's way to change one loan, which must be a colleague's and, if given, in `status`. */
export function serviceLoan(context, id, { action, status }, work) {
  return changeLoans(context, async (tx) => {
    const loan = await requireLoan(tx, id);
    refuseOwn(tx, loan.employeeId);
    if (status && loan.status !== status) throw conflict('wrong_status', WRONG_STATUS[loan.status]);
    await work(tx, loan);

    await lapseSkipsOf(tx, await requireLoan(tx, id));
    const changed = await readLoan(tx, id);
    await auditFinance(tx, action, loan.employeeId, { loanId: id });
    await alertBorrower(tx, loan.employeeId, `/loans/${id}`);
    announce(tx, [loan.employeeId], changed);
    return changed;
  });
}

async function checkDate(tx, date, earliest, tooEarly) {
  const details = { field: 'date' };
  if (date < earliest) throw invalid('date_too_early', tooEarly, details);
  if (date > (await officeToday(tx))) {
    throw invalid('date_in_future', 'The date cannot be in the future', details);
  }
}

export async function refuseWhileWithPayroll(tx, loan) {
  const row = await rowWithPayroll(tx, loan);
  if (row) throw conflict('with_payroll', `Confirm the payroll for ${monthName(row.month)} first`);
}

/** For `scheduleChange`, which lets a reversal put back exactly what was there. */
function scheduleChange(before, after) {
  return JSON.stringify({ before, after });
}

export function payOut(context, id, { date, reference }) {
  const step = { action: 'loan.paidOut', status: 'approved' };
  return serviceLoan(context, id, step, async (tx, loan) => {
    const approvedOn = (await requireCalendar(tx)).dateOf(loan.createdAt);
    await checkDate(tx, date, approvedOn, 'The date cannot be before the approval');
    const firstMonth = await firstMonthFor(tx, date);
    const { contractEnd } = await findPayProfile(tx, loan.employeeId);
    if (monthsWithin(contractEnd, firstMonth) < loan.schedule.length) {
      const message = `Starting in ${monthName(firstMonth)}, the deductions would outlast the contract`;
      throw conflict('contract_ending', message);
    }
    const schedule = startingIn(firstMonth, loan.schedule);
    const entry = {
      kind: 'payout',
      principal: loan.amount,
      date,
      reference,
      scheduleChange: scheduleChange(loan.schedule, schedule),
    };
    await post(tx, [{ loan, entry, schedule }]);
  });
}

export async function markCancelled(tx, loan, comment) {
  await saveLoans(tx, [{ ...loan, status: 'cancelled', schedule: [] }]);
  await tx.db
    .updateTable('loanRequests')
    .set({ comment })
    .where('id', '=', loan.requestId)
    .execute();
}

/** Calls off an approved loan that will not be paid out. */
export function cancelLoan(context, id, { reason }) {
  const step = { action: 'loan.cancelled', status: 'approved' };
  return serviceLoan(context, id, step, (tx, loan) => markCancelled(tx, loan, reason));
}

export function recordRepayment(context, id, { amount, date, reference }) {
  const step = { action: 'loan.repaid', status: 'active' };
  return serviceLoan(context, id, step, async (tx, loan) => {
    const lent = (await entriesOf(tx, id)).findLast(({ kind }) =>
      ['payout', 'opening'].includes(kind),
    );
    await checkDate(tx, date, lent.date, 'The date cannot be before the loan began');

    // Payroll will take the exported row regardless, so it must not be repaid here as well.
    const frozen = await rowWithPayroll(tx, loan);
    const repayable = loan.balance - (frozen?.principal ?? 0);
    if (amount > repayable) {
      const most = (await amountFormatter(tx))(repayable);
      const message = frozen
        ? `The deduction for ${monthName(frozen.month)} is already with payroll, which leaves ${most} to repay`
        : `This is more than the balance of ${most}`;
      throw invalid('above_balance', message, { field: 'amount' });
    }

    const open = loan.schedule.filter((row) => row !== frozen);
    const schedule = [...(frozen ? [frozen] : []), ...repayEarly(open, amount, loan.terms)];
    const entry = {
      kind: 'repayment',
      principal: -amount,
      date,
      reference,
      scheduleChange: scheduleChange(loan.schedule, schedule),
    };
    await post(tx, [{ loan, entry, schedule }]);
  });
}

export function writeOff(context, id, { reason }) {
  const step = { action: 'loan.writtenOff', status: 'active' };
  return serviceLoan(context, id, step, async (tx, loan) => {
    if (await findActor(tx, loan.employeeId)) {
      throw conflict('still_employed', 'Only a leaver’s balance can be written off');
    }
    await refuseWhileWithPayroll(tx, loan);
    const entry = {
      kind: 'writeOff',
      principal: -loan.balance,
      date: await officeToday(tx),
      note: reason,
      scheduleChange: scheduleChange(loan.schedule, []),
    };
    await post(tx, [{ loan, entry, schedule: [], status: 'writtenOff' }]);
  });
}
