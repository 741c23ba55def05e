import { fold } from '@companion/rules/common/fold';
import { scheduleOfExisting, termsOfExisting } from '@companion/rules/loans/existingLoan';
import { startingIn } from '@companion/rules/loans/repayment';
import { forAll, insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { lockCurrency } from '../office/office.js';
import { announce, lockLoans } from './changes.js';
import { post } from './ledger.js';
import { firstMonthFor, officeToday } from './payrollCalendar.js';
import { listProducts } from './products.js';

/** The figures that each loan was brought in with, by its outside reference. */
export async function findExistingLoans({ db }, references) {
  const rows = await forAll(references, (chunk) =>
    db.selectFrom('importedLoans').selectAll().where('reference', 'in', chunk),
  );
  return new Map(rows.map(({ reference, figures }) => [reference, figures]));
}

/**
 * Opens loans that began before this app, each already passed by `whyImpossible`, and returns how
 * many were new. They are facts, so no limit applies to them; they do count against later requests.
 */
export async function openExistingLoans(tx, existing) {
  await lockLoans(tx);
  const known = await findExistingLoans(
    tx,
    existing.map(({ reference }) => reference),
  );
  const fresh = existing.filter(({ reference }) => !known.has(reference));
  if (fresh.length === 0) return 0;

  await lockCurrency(tx);
  const date = await officeToday(tx);
  const firstMonth = await firstMonthFor(tx, date);
  const productIds = new Map((await listProducts(tx)).map(({ id, name }) => [fold(name), id]));
  const loans = await post(
    tx,
    fresh.map((figures) => ({
      loan: {
        id: newId(),
        employeeId: figures.employeeId,
        productId: productIds.get(fold(figures.name)) ?? null,
        name: figures.name,
        amount: figures.amount,
        terms: termsOfExisting(figures),
        balance: 0,
        createdAt: tx.now,
      },
      entry: { kind: 'opening', principal: figures.balance, date, reference: figures.reference },
      schedule: startingIn(figures.nextMonth ?? firstMonth, scheduleOfExisting(figures)),
    })),
  );
  const origins = fresh.map((figures, index) => ({
    reference: figures.reference,
    loanId: loans[index].id,
    figures: JSON.stringify(figures),
  }));
  await insertAll(tx.db, 'importedLoans', origins);
  announce(
    tx,
    loans.map((loan) => loan.employeeId),
  );
  return loans.length;
}
