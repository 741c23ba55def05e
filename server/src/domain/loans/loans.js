import { foldedWords } from '@companion/rules/common/fold';
import { newestFirst } from '../../infra/db/paging.js';
import { findEntries } from '../people/directory.js';
import { entriesOf, requireLoan } from './ledger.js';
import { firstMonthFor, officeToday, rowWithPayroll } from './payrollCalendar.js';

/** The entries that count: neither a reversal nor reversed. */
export function standingEntries(entries) {
  const reversed = new Set(entries.map((entry) => entry.reversesId));
  return entries.filter((entry) => !entry.reversesId && !reversed.has(entry.id));
}

export async function withEmployees(context, records) {
  const people = await findEntries(
    context,
    records.map((record) => record.employeeId),
  );
  return records.map((record) => ({ ...record, employee: people.get(record.employeeId) }));
}

function summarise(loan) {
  return { ...loan, next: loan.status === 'active' ? loan.schedule[0] : null };
}

async function describe(context, loan) {
  const entries = await entriesOf(context, loan.id);
  const standing = standingEntries(entries);
  const skips = await context.db
    .selectFrom('loanSkips')
    .selectAll()
    .where('loanId', '=', loan.id)
    .orderBy('id')
    .execute();
  const isUnpaid = loan.status === 'approved';
  return {
    ...summarise(loan),
    entries: entries.map((entry) => ({ ...entry, stands: standing.includes(entry) })),
    skips,
    monthWithPayroll: (await rowWithPayroll(context, loan))?.month ?? null,
    expectedFirstMonth: isUnpaid ? await firstMonthFor(context, await officeToday(context)) : null,
  };
}

export async function readOwnLoan(context, id) {
  return describe(context, await requireLoan(context, id, context.actor.id));
}

export async function readLoan(context, id) {
  const [loan] = await withEmployees(context, [await requireLoan(context, id)]);
  return describe(context, loan);
}

export async function listOwnLoans({ db, actor }) {
  const loans = await db
    .selectFrom('loans')
    .selectAll()
    .where('employeeId', '=', actor.id)
    .orderBy('id', 'desc')
    .execute();
  return { items: loans.map(summarise) };
}

export function loansWithPeople({ db }) {
  return db.selectFrom('loans').innerJoin('employees', 'employees.id', 'employeeId');
}

/** Finance's list. `status` may also be `leavers`: running loans of people who have left. */
export async function listLoans(context, { q = '', status, ...page }) {
  let query = loansWithPeople(context).selectAll('loans');
  if (status === 'leavers')
    query = query.where('status', '=', 'active').where('active', '=', false);
  else if (status) query = query.where('status', '=', status);
  for (const word of foldedWords(q)) {
    query = query.where((eb) => eb(eb.fn('strpos', ['searchText', eb.val(word)]), '>', 0));
  }
  const { items, nextCursor } = await newestFirst(query, 'loans.id', page);
  return { items: await withEmployees(context, items.map(summarise)), nextCursor };
}
