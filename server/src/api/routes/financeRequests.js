import { REQUEST_STATUSES } from '@companion/rules/loans/limits';
import { reasonInput, rejectionInput } from '@companion/rules/loans/schemas';
import { z } from 'zod';
import { approveRequest, rejectRequest } from '../../domain/loans/decisions.js';
import { countWaiting, listRequests, reviewRequest } from '../../domain/loans/queue.js';
import { decideSkip, listWaitingSkips } from '../../domain/loans/skips.js';
import { route } from '../route.js';
import { directoryEntry, listOf, pageQuery, person } from '../shapes/common.js';
import { loanRequest, skip } from '../shapes/loans.js';

const roles = ['finance'];

const affordability = z.object({
  netPay: z.int(),
  hireDate: z.string(),
  contractEnd: z.string().nullable(),
  capPercent: z.int(),
  cap: z.int(),
  committed: z.int(),
  instalment: z.int(),
  owed: z.int(),
  openLoans: z.array(z.object({ id: z.string(), name: z.string(), owed: z.int() })),
  problem: z.string().nullable(),
});

const reviewedRequest = loanRequest.extend({
  employee: directoryEntry,
  firstApprover: person.nullable(),
  decidedBy: person.nullable(),
  affordability: affordability.nullable(),
});

export const routes = [
  route(
    'GET /finance/waiting',
    {
      summary: 'How much waits for the caller',
      roles,
      returns: z.object({ requests: z.int(), skips: z.int(), payouts: z.int(), leavers: z.int() }),
    },
    ({ context }) => countWaiting(context),
  ),
  route(
    'GET /finance/loan-requests',
    {
      summary: 'The queue, oldest first, or decided requests. A look at pay is audited.',
      roles,
      query: pageQuery.extend({ status: z.enum(REQUEST_STATUSES).default('submitted') }),
      returns: listOf(reviewedRequest),
    },
    ({ context, query }) => listRequests(context, query),
  ),
  route(
    'GET /finance/loan-requests/:id',
    { summary: 'A request and its affordability', roles, returns: reviewedRequest },
    ({ context, params }) => reviewRequest(context, params.id),
  ),
  route(
    'POST /finance/loan-requests/:id/approval',
    { summary: 'Approve a request as asked', roles, returns: loanRequest },
    ({ context, params }) => approveRequest(context, params.id),
  ),
  route(
    'POST /finance/loan-requests/:id/rejection',
    { summary: 'Reject a request', roles, body: rejectionInput, returns: loanRequest },
    ({ context, params, body }) => rejectRequest(context, params.id, body),
  ),
  route(
    'GET /finance/loan-skips',
    {
      summary: 'Requests to skip a month that wait, oldest first',
      roles,
      returns: listOf(skip.extend({ employee: directoryEntry, name: z.string(), amount: z.int() })),
    },
    ({ context }) => listWaitingSkips(context),
  ),
  route(
    'POST /finance/loan-skips/:id/approval',
    { summary: 'Move the month’s deduction to the end', roles },
    ({ context, params }) => decideSkip(context, params.id, { status: 'approved' }),
  ),
  route(
    'POST /finance/loan-skips/:id/rejection',
    { summary: 'Refuse to skip the month', roles, body: reasonInput },
    ({ context, params, body }) => decideSkip(context, params.id, { ...body, status: 'rejected' }),
  ),
];
