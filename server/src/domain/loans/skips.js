import { monthName, monthsWithin } from '@companion/rules/loans/months';
import { skipMonth } from '@companion/rules/loans/repayment';
import { newId } from '../../infra/ids.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { alertBorrower, alertFinance, announce, changeLoans, refuseOwn } from './changes.js';
import { requireLoan, saveLoans } from './ledger.js';
import { readOwnLoan, withEmployees } from './loans.js';
import { findPayProfile } from './payProfiles.js';
import { rowWithPayroll } from './payrollCalendar.js';
import { refuseUnlessSubmitted } from './requests.js';
import { auditFinance } from './trail.js';

export function waitingSkips({ db }) {
  return db
    .selectFrom('loanSkips')
    .innerJoin('loans', 'loans.id', 'loanId')
    .selectAll('loanSkips')
    .select(['employeeId', 'name', 'balance', 'schedule'])
    .where('loanSkips.status', '=', 'submitted');
}

async function closeSkip(tx, { id, loanId, employeeId }, status, details) {
  await tx.db
    .updateTable('loanSkips')
    .set({ status, decidedAt: tx.now, ...details })
    .where('id', '=', id)
    .execute();
  await withdrawNotifications(tx, id);
  await alertBorrower(tx, employeeId, `/loans/${loanId}`);
  announce(tx, [employeeId], { id, status });
}

export async function lapseSkips(tx, skips) {
  for (const skip of skips) await closeSkip(tx, skip, 'lapsed');
}

/** Ends a wait for a month that the loan no longer deducts in. */
export async function lapseSkipsOf(tx, { id, schedule }) {
  const skips = await waitingSkips(tx).where('loanId', '=', id).execute();
  await lapseSkips(
    tx,
    skips.filter(({ month }) => !schedule.some((row) => row.month === month)),
  );
}

async function scheduleWithout(tx, loan, month) {
  const details = { field: 'month' };
  if (!loan.schedule.some((row) => row.month === month)) {
    throw invalid('nothing_due', `Nothing is due in ${monthName(month)}`, details);
  }
  if ((await rowWithPayroll(tx, loan))?.month === month) {
    throw conflict('with_payroll', `${monthName(month)} has already gone to payroll`, details);
  }
  const schedule = skipMonth(loan.schedule, month);
  const profile = await findPayProfile(tx, loan.employeeId);
  if (monthsWithin(profile?.contractEnd, schedule.at(-1).month) < 1) {
    throw invalid('contract_ending', 'The deductions would then outlast the contract', details);
  }
  return schedule;
}

export function askToSkip(context, loanId, { month, reason }) {
  return changeLoans(context, async (tx) => {
    const loan = await requireLoan(tx, loanId, tx.actor.id);
    if (await waitingSkips(tx).where('loanId', '=', loanId).executeTakeFirst()) {
      throw conflict('skip_pending', 'You have already asked to skip a month of this loan');
    }
    await scheduleWithout(tx, loan, month);

    const skip = { id: newId(), loanId, month, reason, status: 'submitted', createdAt: tx.now };
    await tx.db.insertInto('loanSkips').values(skip).execute();
    const link = `/finance/loans/${loanId}`;
    await alertFinance(tx, { subjectId: skip.id, link, except: [tx.actor.id] });
    announce(tx, [tx.actor.id], skip);
    return readOwnLoan(tx, loanId);
  });
}

export async function listWaitingSkips(context) {
  const skips = await waitingSkips(context).orderBy('loanSkips.id').execute();
  const items = skips.map((skip) => ({
    ...skip,
    amount: skip.schedule.find((row) => row.month === skip.month).amount,
  }));
  return { items: await withEmployees(context, items) };
}

/** `status` is `approved`, or `rejected` with a `reason`. */
export function decideSkip(context, id, { status, reason = null }) {
  return changeLoans(context, async (tx) => {
    const skip = await tx.db
      .selectFrom('loanSkips')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!skip) throw notFound('Request');
    const loan = await requireLoan(tx, skip.loanId);
    refuseOwn(tx, loan.employeeId);
    refuseUnlessSubmitted(skip);

    if (status === 'approved') {
      await saveLoans(tx, [{ ...loan, schedule: await scheduleWithout(tx, loan, skip.month) }]);
    }
    await closeSkip(tx, { ...skip, employeeId: loan.employeeId }, status, {
      decidedById: tx.actor.id,
      comment: reason,
    });
    await auditFinance(tx, `loanSkip.${status}`, loan.employeeId, {
      loanId: loan.id,
      month: skip.month,
    });
  });
}
