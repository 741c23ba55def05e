import { requestInput, skipInput } from '@companion/rules/loans/schemas';
import { z } from 'zod';
import { listOwnLoans, readOwnLoan } from '../../domain/loans/loans.js';
import { listOffers } from '../../domain/loans/offers.js';
import {
  listOwnRequests,
  readOwnRequest,
  submitRequest,
  withdrawRequest,
} from '../../domain/loans/requests.js';
import { askToSkip } from '../../domain/loans/skips.js';
import { statementOf } from '../../domain/loans/statement.js';
import { route } from '../route.js';
import { listOf, pageQuery } from '../shapes/common.js';
import { loan, loanRequest, loanSummary, terms } from '../shapes/loans.js';

const flag = 'loans';

const offer = z.object({
  id: z.string(),
  version: z.int(),
  name: z.string(),
  eligible: z.boolean(),
  reason: z
    .object({ code: z.string(), message: z.string(), date: z.string().nullable() })
    .nullable(),
  minAmount: z.int(),
  maxAmount: z.int(),
  maxAmountMonths: z.int().optional(),
  minMonths: z.int(),
  maxMonths: z.int(),
  monthlyRoom: z.int(),
  terms,
});

export const routes = [
  route(
    'GET /loan-products',
    {
      summary: 'What one may borrow, or why not',
      flag,
      returns: listOf(offer).extend({ firstMonth: z.string(), consentText: z.string() }),
    },
    ({ context }) => listOffers(context),
  ),
  route(
    'POST /loan-requests',
    { summary: 'Ask for a loan', flag, body: requestInput, returns: loanRequest, status: 201 },
    ({ context, body }) => submitRequest(context, body),
  ),
  route(
    'GET /loan-requests',
    {
      summary: 'One’s requests, newest first',
      flag,
      query: pageQuery,
      returns: listOf(loanRequest),
    },
    ({ context, query }) => listOwnRequests(context, query),
  ),
  route(
    'GET /loan-requests/:id',
    { summary: 'One’s own request', flag, returns: loanRequest },
    ({ context, params }) => readOwnRequest(context, params.id),
  ),
  route(
    'POST /loan-requests/:id/withdrawal',
    { summary: 'Withdraw a request that is not decided yet', flag, returns: loanRequest },
    ({ context, params }) => withdrawRequest(context, params.id),
  ),
  route(
    'GET /loans',
    { summary: 'One’s loans, newest first', flag, returns: listOf(loanSummary) },
    ({ context }) => listOwnLoans(context),
  ),
  route(
    'GET /loans/:id',
    { summary: 'One’s own loan, with its schedule and ledger', flag, returns: loan },
    ({ context, params }) => readOwnLoan(context, params.id),
  ),
  route(
    'GET /loans/:id/statement',
    { summary: 'A statement of one’s own loan, as CSV', flag, download: true },
    ({ context, params }) => statementOf(context, params.id),
  ),
  route(
    'POST /loans/:id/skips',
    { summary: 'Ask to skip one month', flag, body: skipInput, returns: loan, status: 201 },
    ({ context, params, body }) => askToSkip(context, params.id, body),
  ),
];
