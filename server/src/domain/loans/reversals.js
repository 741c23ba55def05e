import { isDeepStrictEqual } from 'node:util';
import { spread, startingIn, withRowsAtEnd } from '@companion/rules/loans/repayment';
import { instalmentOf, peakOf } from '@companion/rules/loans/schedule';
import { conflict, notFound } from '../../infra/refusal.js';
import { entriesOf, post } from './ledger.js';
import { standingEntries } from './loans.js';
import { earliestOpenMonth, officeToday, rowWithPayroll } from './payrollCalendar.js';
import { refuseWhileWithPayroll, serviceLoan } from './servicing.js';

/** A payout goes back to waiting, and an imported loan frees its reference for a corrected file. */
async function undoLending(tx, loan, entry, standing) {
  if (standing.length > 1) throw conflict('has_payments', 'Reverse the later entries first');
  await refuseWhileWithPayroll(tx, loan);
  if (entry.kind === 'payout') return { status: 'approved', schedule: entry.scheduleChange.before };
  await tx.db.deleteFrom('importedLoans').where('loanId', '=', loan.id).execute();
  return { status: 'cancelled', schedule: [] };
}

/** Restores the earlier schedule if nothing has happened since; else the money goes to the end. */
async function undoPayment(tx, loan, { principal, interest, scheduleChange }) {
  const { schedule } = loan;
  const earliest = await earliestOpenMonth(tx);
  if (!scheduleChange) {
    return { schedule: withRowsAtEnd(schedule, [instalmentOf(-principal, -interest)], earliest) };
  }
  const { before, after } = scheduleChange;
  const frozen = await rowWithPayroll(tx, loan);
  if (!isDeepStrictEqual(schedule, after) || (frozen && !isDeepStrictEqual(frozen, before[0]))) {
    return { schedule: withRowsAtEnd(schedule, spread(-principal, peakOf(before)), earliest) };
  }
  const hasMissedMonths = after.length === 0 && before[0].month < earliest;
  return { schedule: hasMissedMonths ? startingIn(earliest, before) : before };
}

/** Corrects the ledger by adding an entry's opposite. */
export function reverseEntry(context, loanId, entryId, { reason }) {
  return serviceLoan(context, loanId, { action: 'loan.entryReversed' }, async (tx, loan) => {
    const entries = await entriesOf(tx, loanId);
    const entry = entries.find(({ id }) => id === entryId);
    if (!entry) throw notFound('Entry');
    const standing = standingEntries(entries);
    if (!standing.includes(entry)) {
      throw conflict('already_reversed', 'An entry is reversed once, and a reversal never');
    }
    if (loan.status === 'writtenOff' && entry.kind !== 'writeOff') {
      throw conflict('written_off', 'Reverse the write-off first');
    }

    const undo = entry.principal > 0 ? undoLending : undoPayment;
    const reversal = {
      kind: 'reversal',
      principal: -entry.principal,
      interest: -entry.interest,
      date: await officeToday(tx),
      note: reason,
      reversesId: entry.id,
    };
    await post(tx, [{ loan, entry: reversal, ...(await undo(tx, loan, entry, standing)) }]);
  });
}
