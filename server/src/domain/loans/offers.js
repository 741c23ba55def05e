import { offerFor, problemWith } from '@companion/rules/loans/eligibility';
import { OPEN_STATUSES } from '@companion/rules/loans/limits';
import { formatMoney } from '@companion/rules/money/format';
import { forAll } from '../../infra/db/bulk.js';
import { requireCurrency } from '../office/office.js';
import { findPayProfiles } from './payProfiles.js';
import { firstMonthFor, officeToday } from './payrollCalendar.js';
import { listProducts } from './products.js';
import { readLoanSettings } from './settings.js';

export const CONSENT_TEXT =
  'I agree to these instalments being deducted from my pay until the loan is repaid.';

/** Everything that eligibility rests on but a pending request, by employee id. */
export async function findStandings(context, employeeIds) {
  const today = await officeToday(context);
  const firstMonth = await firstMonthFor(context, today);
  const { capPercent } = await readLoanSettings(context);
  const profiles = await findPayProfiles(context, employeeIds);
  const loans = await forAll([...new Set(employeeIds)], (chunk) =>
    context.db
      .selectFrom('loans')
      .selectAll()
      .where('employeeId', 'in', chunk)
      .where('status', 'in', OPEN_STATUSES),
  );
  const standingOf = (id) => ({
    today,
    firstMonth,
    capPercent,
    profile: profiles.get(id) ?? null,
    openLoans: loans.filter((loan) => loan.employeeId === id),
  });
  return new Map(employeeIds.map((id) => [id, standingOf(id)]));
}

export async function findStanding(context, employeeId) {
  return (await findStandings(context, [employeeId])).get(employeeId);
}

export async function findOwnStanding(context) {
  const pending = await context.db
    .selectFrom('loanRequests')
    .select('id')
    .where('employeeId', '=', context.actor.id)
    .where('status', '=', 'submitted')
    .executeTakeFirst();
  return { ...(await findStanding(context, context.actor.id)), hasPending: Boolean(pending) };
}

export async function amountFormatter(context) {
  const currency = await requireCurrency(context);
  return (amount) => formatMoney(amount, currency);
}

/** Why someone of this standing may not have `request` of a product, or null. */
export async function findProblem(context, product, standing, request) {
  return problemWith(offerFor(product, standing), request, await amountFormatter(context));
}

export async function listOffers(context) {
  const standing = await findOwnStanding(context);
  const products = (await listProducts(context)).filter((product) => product.active);
  return {
    items: products.map((product) => ({ ...product, ...offerFor(product, standing) })),
    firstMonth: standing.firstMonth,
    consentText: CONSENT_TEXT,
  };
}
