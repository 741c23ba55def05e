import { totalOf } from '@companion/rules/loans/schedule';
import { forAll, insertAll, upsertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { notFound } from '../../infra/refusal.js';

const CHANGING_FIELDS = ['status', 'balance', 'schedule', 'nextMonth'];

/** With `employeeId`, only that person's loan is found. */
export async function requireLoan({ db }, id, employeeId) {
  const loan = await db
    .selectFrom('loans')
    .selectAll()
    .where('id', '=', id)
    .$if(Boolean(employeeId), (own) => own.where('employeeId', '=', employeeId))
    .executeTakeFirst();
  if (!loan) throw notFound('Loan');
  return loan;
}

export function entriesOf({ db }, loanId) {
  return db
    .selectFrom('loanEntries')
    .selectAll()
    .where('loanId', '=', loanId)
    .orderBy('position')
    .execute();
}

function toRow(loan) {
  const owed = loan.status === 'active' ? totalOf(loan.schedule, 'principal') : 0;
  if (owed !== loan.balance) throw new Error(`Loan ${loan.id}: schedule and balance differ`);
  return {
    ...loan,
    terms: JSON.stringify(loan.terms),
    schedule: JSON.stringify(loan.schedule),
    nextMonth: loan.schedule[0]?.month ?? null,
  };
}

/** Writes whole loans, new or changed. A balance changes only through `post`. */
export function saveLoans({ db }, loans) {
  return upsertAll(db, 'loans', loans.map(toRow), 'id', CHANGING_FIELDS);
}

async function lastPositions({ db }, loanIds) {
  const rows = await forAll(loanIds, (chunk) =>
    db
      .selectFrom('loanEntries')
      .select((eb) => ['loanId', eb.fn.max('position').as('last')])
      .where('loanId', 'in', chunk)
      .groupBy('loanId'),
  );
  return new Map(rows.map(({ loanId, last }) => [loanId, last]));
}

/**
 * The only writer of the ledger, which is never updated or deleted from. Each posting is
 * `{ loan, entry, schedule, status? }`, at most one for a loan. Returns the loans as they now are.
 */
export async function post(tx, postings) {
  const loans = postings.map(({ loan, entry, schedule, status }) => ({
    ...loan,
    balance: loan.balance + entry.principal,
    schedule,
    status: status ?? (schedule.length > 0 ? 'active' : 'settled'),
  }));
  await saveLoans(tx, loans);

  const positions = await lastPositions(
    tx,
    loans.map(({ id }) => id),
  );
  const createdAt = tx.now.toISOString();
  const entries = postings.map(({ loan, entry }) => ({
    id: newId(),
    loanId: loan.id,
    position: (positions.get(loan.id) ?? 0) + 1,
    interest: 0,
    reference: '',
    note: '',
    actorId: tx.actor?.id ?? null,
    createdAt,
    ...entry,
  }));
  await insertAll(tx.db, 'loanEntries', entries);
  return loans;
}
