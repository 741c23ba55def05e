import { monthlyBudget, offerFor, problemWith } from '@companion/rules/loans/eligibility';
import { peakOf, totalOf } from '@companion/rules/loans/schedule';
import { newestFirst, oldestFirst } from '../../infra/db/paging.js';
import { findEntries } from '../people/directory.js';
import { loansWithPeople, withEmployees } from './loans.js';
import { amountFormatter, findStandings } from './offers.js';
import { describeRequest, requireRequest, selectRequests } from './requests.js';
import { waitingSkips } from './skips.js';
import { auditLookAtPay } from './trail.js';

function assess(request, standing, formatAmount) {
  const { profile, openLoans, capPercent } = standing;
  const offer = offerFor(request.consent.product, standing);
  const owedOn = (loan) => totalOf(loan.schedule, 'principal');
  return {
    ...monthlyBudget(standing),
    capPercent,
    netPay: profile.netPay,
    hireDate: profile.hireDate,
    contractEnd: profile.contractEnd,
    instalment: peakOf(request.instalments),
    owed: openLoans.reduce((sum, loan) => sum + owedOn(loan), 0),
    openLoans: openLoans.map((loan) => ({ ...loan, owed: owedOn(loan) })),
    problem: problemWith(offer, request, formatAmount)?.message ?? null,
  };
}

/** Adds who asks, who decided and, while it waits, whether they can afford it today. */
async function forFinance(context, requests) {
  const standings = await findStandings(
    context,
    requests.map((request) => request.employeeId),
  );
  const deciders = await findEntries(
    context,
    requests.flatMap((request) => [request.firstApproverId, request.decidedById]).filter(Boolean),
  );
  const formatAmount = await amountFormatter(context);
  return (await withEmployees(context, requests)).map((request) => ({
    ...request,
    firstApprover: deciders.get(request.firstApproverId) ?? null,
    decidedBy: deciders.get(request.decidedById) ?? null,
    affordability:
      request.status === 'submitted'
        ? assess(request, standings.get(request.employeeId), formatAmount)
        : null,
  }));
}

/** What waits comes oldest first; what is decided, newest first. */
export async function listRequests(context, { status, ...page }) {
  const isQueue = status === 'submitted';
  const query = selectRequests(context).where('loanRequests.status', '=', status);
  const { items, nextCursor } = await (isQueue ? oldestFirst : newestFirst)(
    query,
    'loanRequests.id',
    page,
  );
  if (isQueue && items.length > 0) await auditLookAtPay(context, 'queue');
  return { items: await forFinance(context, items.map(describeRequest)), nextCursor };
}

export async function reviewRequest(context, id) {
  const [request] = await forFinance(context, [await requireRequest(context, id)]);
  if (request.affordability) await auditLookAtPay(context, 'request', request.employeeId);
  return request;
}

async function count(query) {
  const { total } = await query
    .clearSelect()
    .select((eb) => eb.fn.countAll().as('total'))
    .executeTakeFirst();
  return total;
}

/** What waits that the caller may act on. */
export async function countWaiting(context) {
  const { db, actor } = context;
  const ofColleagues = (query) => count(query.where('employeeId', '!=', actor.id));
  const submitted = db
    .selectFrom('loanRequests')
    .where('status', '=', 'submitted')
    .where((eb) => eb('firstApproverId', 'is', null).or('firstApproverId', '!=', actor.id));
  const [requests, skips, payouts, leavers] = await Promise.all(
    [
      submitted,
      waitingSkips(context),
      db.selectFrom('loans').where('status', '=', 'approved'),
      loansWithPeople(context).where('status', '=', 'active').where('active', '=', false),
    ].map(ofColleagues),
  );
  return { requests, skips, payouts, leavers };
}
