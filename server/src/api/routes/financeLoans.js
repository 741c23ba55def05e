import { optionalText } from '@companion/rules/common/fields';
import { LOAN_STATUSES } from '@companion/rules/loans/limits';
import { payoutInput, reasonInput, repaymentInput } from '@companion/rules/loans/schemas';
import { z } from 'zod';
import { listLoans, readLoan } from '../../domain/loans/loans.js';
import { readPortfolio } from '../../domain/loans/portfolio.js';
import { reverseEntry } from '../../domain/loans/reversals.js';
import { cancelLoan, payOut, recordRepayment, writeOff } from '../../domain/loans/servicing.js';
import { listTrail } from '../../domain/loans/trail.js';
import { route } from '../route.js';
import { dateTime, directoryEntry, listOf, pageQuery } from '../shapes/common.js';
import { loan, loanSummary } from '../shapes/loans.js';

const roles = ['finance'];
const returns = loan.extend({ employee: directoryEntry });

const portfolio = z.object({
  outstanding: z.int(),
  count: z.int(),
  awaitingPayout: z.int(),
  owedByLeavers: z.int(),
  products: z.array(z.object({ name: z.string(), outstanding: z.int() })),
  months: z.array(z.object({ month: z.string(), due: z.int(), outstandingAfter: z.int() })),
});

const trailEntry = z.object({
  id: z.string(),
  action: z.string(),
  actorName: z.string().nullable(),
  subjectName: z.string().nullable(),
  details: z.looseObject({}),
  at: dateTime,
});

function step(name, summary, body, command) {
  return route(`POST /finance/loans/:id/${name}`, { summary, roles, body, returns }, (call) =>
    command(call.context, call.params.id, call.body),
  );
}

export const routes = [
  route(
    'GET /finance/loans',
    {
      summary: 'Everyone’s loans, newest first',
      roles,
      query: pageQuery.extend({
        q: optionalText('Search', 200).optional(),
        status: z.enum([...LOAN_STATUSES, 'leavers']).optional(),
      }),
      returns: listOf(loanSummary.extend({ employee: directoryEntry })),
    },
    ({ context, query }) => listLoans(context, query),
  ),
  route(
    'GET /finance/loans/:id',
    { summary: 'A loan, with its schedule and ledger', roles, returns },
    ({ context, params }) => readLoan(context, params.id),
  ),
  step('payout', 'Record that the money was paid', payoutInput, payOut),
  step('cancellation', 'Call off a loan that is not paid out', reasonInput, cancelLoan),
  step('repayments', 'Record an early repayment', repaymentInput, recordRepayment),
  step('write-off', 'Write off a leaver’s balance', reasonInput, writeOff),
  route(
    'POST /finance/loans/:id/entries/:entryId/reversal',
    { summary: 'Correct the ledger with a reversing entry', roles, body: reasonInput, returns },
    ({ context, params, body }) => reverseEntry(context, params.id, params.entryId, body),
  ),
  route(
    'GET /finance/portfolio',
    { summary: 'What is outstanding, and due by month', roles, returns: portfolio },
    ({ context }) => readPortfolio(context),
  ),
  route(
    'GET /finance/audit-entries',
    {
      summary: 'Every decision, edit, export and look at pay, newest first',
      roles,
      query: pageQuery,
      returns: listOf(trailEntry),
    },
    ({ context, query }) => listTrail(context, query),
  ),
];
