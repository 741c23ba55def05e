import { termsOf } from '@companion/rules/loans/eligibility';
import { buildSchedule } from '@companion/rules/loans/schedule';
import { newestFirst } from '../../infra/db/paging.js';
import { newId } from '../../infra/ids.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { attachMedia } from '../media/references.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { findActor } from '../people/accounts.js';
import { alertFinance, announce, changeLoans } from './changes.js';
import { CONSENT_TEXT, findOwnStanding, findProblem } from './offers.js';
import { listProducts } from './products.js';

export function selectRequests({ db }) {
  return db
    .selectFrom('loanRequests')
    .leftJoin('loans', 'loans.requestId', 'loanRequests.id')
    .selectAll('loanRequests')
    .select(['loans.id as loanId', 'loans.status as loanStatus'])
    .select((eb) =>
      eb
        .selectFrom('loanEntries')
        .select('date')
        .whereRef('loanEntries.loanId', '=', 'loans.id')
        .where('kind', '=', 'payout')
        .orderBy('position', 'desc')
        .limit(1)
        .as('lastPayoutOn'),
    );
}

export function describeRequest(row) {
  const { product, instalments, text } = row.consent;
  const threshold = product.secondApprovalAbove;
  return {
    ...row,
    name: product.name,
    terms: termsOf(product),
    instalments,
    consentText: text,
    paidOn: ['approved', 'cancelled'].includes(row.loanStatus) ? null : row.lastPayoutOn,
    needsSecondApproval: threshold !== null && row.amount > threshold,
  };
}

/** With `employeeId`, only that person's request is found. */
export async function requireRequest(context, id, employeeId) {
  const row = await selectRequests(context)
    .where('loanRequests.id', '=', id)
    .$if(Boolean(employeeId), (own) => own.where('loanRequests.employeeId', '=', employeeId))
    .executeTakeFirst();
  if (!row) throw notFound('Request');
  return describeRequest(row);
}

export function readOwnRequest(context, id) {
  return requireRequest(context, id, context.actor.id);
}

export async function listOwnRequests(context, page) {
  const own = selectRequests(context).where('loanRequests.employeeId', '=', context.actor.id);
  const { items, nextCursor } = await newestFirst(own, 'loanRequests.id', page);
  return { items: items.map(describeRequest), nextCursor };
}

export function refuseUnlessSubmitted({ status }) {
  if (status === 'submitted') return;
  throw conflict('already_decided', `This request is already ${status}`);
}

export async function closeRequest(tx, { id, employeeId }, status, details) {
  await tx.db
    .updateTable('loanRequests')
    .set({ status, decidedAt: tx.now, ...details })
    .where('id', '=', id)
    .execute();
  await withdrawNotifications(tx, id);
  announce(tx, [employeeId], { id, status });
}

async function requireOfferedProduct(tx, { productId, productVersion }) {
  const product = (await listProducts(tx)).find(({ id, active }) => active && id === productId);
  if (!product) throw notFound('Product');
  if (productVersion !== undefined && productVersion !== product.version) {
    throw conflict('terms_changed', 'Finance has just changed these terms. Check them again.');
  }
  return product;
}

export function submitRequest(context, input) {
  return changeLoans(context, async (tx) => {
    const { amount, months, reason, documentKeys = [] } = input;
    const employeeId = tx.actor.id;
    // They may have been deactivated while this waited for the lock.
    if (!(await findActor(tx, employeeId))) throw notFound('Employee');
    const product = await requireOfferedProduct(tx, input);
    const problem = await findProblem(tx, product, await findOwnStanding(tx), input);
    if (problem) {
      const { code, message, ...details } = problem;
      throw (code === 'request_pending' ? conflict : invalid)(code, message, details);
    }

    const id = newId();
    const documents = await attachMedia(tx, { holder: 'loanRequest', id }, documentKeys, {
      kinds: ['document', 'image'],
      field: 'documentKeys',
    });
    const instalments = buildSchedule({ ...termsOf(product), amount, months });
    await tx.db
      .insertInto('loanRequests')
      .values({
        id,
        employeeId,
        productId: product.id,
        amount,
        months,
        reason,
        documents: JSON.stringify(documents),
        consent: JSON.stringify({ product, instalments, text: CONSENT_TEXT }),
        status: 'submitted',
        createdAt: tx.now,
      })
      .execute();
    const link = `/finance/requests/${id}`;
    await alertFinance(tx, { subjectId: id, link, except: [employeeId] });
    announce(tx, [employeeId], { id, status: 'submitted' });
    return readOwnRequest(tx, id);
  });
}

export function withdrawRequest(context, id) {
  return changeLoans(context, async (tx) => {
    const request = await readOwnRequest(tx, id);
    refuseUnlessSubmitted(request);
    await closeRequest(tx, request, 'withdrawn');
    return readOwnRequest(tx, id);
  });
}
