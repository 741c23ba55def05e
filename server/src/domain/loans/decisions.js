import { newId } from '../../infra/ids.js';
import { conflict, invalid } from '../../infra/refusal.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { alertBorrower, alertFinance, announce, changeLoans, refuseOwn } from './changes.js';
import { saveLoans } from './ledger.js';
import { findProblem, findStanding } from './offers.js';
import { listProducts } from './products.js';
import { closeRequest, refuseUnlessSubmitted, requireRequest } from './requests.js';
import { auditFinance } from './trail.js';

const SUGGESTION_FIELDS = { amount: 'suggestedAmount', months: 'suggestedMonths' };

function decide(context, id, work) {
  return changeLoans(context, async (tx) => {
    const request = await requireRequest(tx, id);
    refuseOwn(tx, request.employeeId);
    refuseUnlessSubmitted(request);
    await work(tx, request, await findStanding(tx, request.employeeId));
    await alertBorrower(tx, request.employeeId, `/loans/requests/${id}`);
    return requireRequest(tx, id);
  });
}

async function giveFirstApproval(tx, { id, employeeId, status }) {
  await tx.db
    .updateTable('loanRequests')
    .set({ firstApproverId: tx.actor.id, firstApprovedAt: tx.now })
    .where('id', '=', id)
    .execute();
  await auditFinance(tx, 'loanRequest.firstApproved', employeeId, { requestId: id });
  await withdrawNotifications(tx, id);
  const link = `/finance/requests/${id}`;
  await alertFinance(tx, { subjectId: id, link, except: [employeeId, tx.actor.id] });
  announce(tx, [employeeId], { id, status });
}

async function grantLoan(tx, request) {
  const { id: requestId, employeeId, productId, name, amount, terms, instalments } = request;
  await closeRequest(tx, request, 'approved', { decidedById: tx.actor.id });
  await saveLoans(tx, [
    {
      id: newId(),
      employeeId,
      requestId,
      productId,
      name,
      amount,
      terms,
      status: 'approved',
      balance: 0,
      schedule: instalments,
      createdAt: tx.now,
    },
  ]);
  await auditFinance(tx, 'loanRequest.approved', employeeId, { requestId });
}

/** Approves as asked, on the terms agreed to, if the person's pay and debts still allow it. */
export function approveRequest(context, id) {
  return decide(context, id, async (tx, request, standing) => {
    if (request.firstApproverId === tx.actor.id) {
      throw conflict(
        'needs_colleague',
        'You have approved this. A second person must approve too.',
      );
    }
    const problem = await findProblem(tx, request.consent.product, standing, request);
    if (problem) {
      throw conflict('no_longer_eligible', `Asked today, this would be told: “${problem.message}”`);
    }
    const isFirstOfTwo = request.needsSecondApproval && !request.firstApproverId;
    await (isFirstOfTwo ? giveFirstApproval : grantLoan)(tx, request);
  });
}

// A suggestion reopens the employee's form, so it must be something that they can really send.
async function checkSuggestion(tx, { productId }, standing, suggestion) {
  const product = (await listProducts(tx)).find(({ id, active }) => active && id === productId);
  const problem = product
    ? await findProblem(tx, product, standing, suggestion)
    : { message: 'This product is no longer offered' };
  if (!problem) return;
  const field = SUGGESTION_FIELDS[problem.field ?? 'amount'];
  throw invalid('bad_suggestion', `They would be told: “${problem.message}”`, { field });
}

export function rejectRequest(context, id, { reason, suggestedAmount, suggestedMonths }) {
  return decide(context, id, async (tx, request, standing) => {
    const suggestion = suggestedAmount && { amount: suggestedAmount, months: suggestedMonths };
    if (suggestion) await checkSuggestion(tx, request, standing, suggestion);
    await closeRequest(tx, request, 'rejected', {
      decidedById: tx.actor.id,
      comment: reason,
      suggestion: suggestion ? JSON.stringify(suggestion) : null,
    });
    await auditFinance(tx, 'loanRequest.rejected', request.employeeId, { requestId: id });
  });
}
