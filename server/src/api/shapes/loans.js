import { LOAN_STATUSES, METHODS, REQUEST_STATUSES } from '@companion/rules/loans/limits';
import { z } from 'zod';
import { dateTime } from './common.js';
import { media } from './media.js';

export const terms = z.object({
  annualRatePercent: z.number(),
  method: z.enum(METHODS),
  instalmentUnit: z.int(),
});

export const instalment = z.object({ amount: z.int(), principal: z.int(), interest: z.int() });

// A loan's rows get their months when it is paid out.
const scheduleRow = instalment.extend({
  month: z.string().optional(),
  moved: z.boolean().optional(),
});

export const loanRequest = z.object({
  id: z.string(),
  employeeId: z.string(),
  productId: z.string(),
  name: z.string(),
  amount: z.int(),
  months: z.int(),
  reason: z.string(),
  status: z.enum(REQUEST_STATUSES),
  terms,
  instalments: z.array(instalment),
  consentText: z.string(),
  documents: z.array(media),
  needsSecondApproval: z.boolean(),
  createdAt: dateTime,
  firstApprovedAt: dateTime.nullable(),
  decidedAt: dateTime.nullable(),
  comment: z.string().nullable(),
  suggestion: z.object({ amount: z.int(), months: z.int() }).nullable(),
  paidOn: z.string().nullable(),
  loanId: z.string().nullable(),
  loanStatus: z.enum(LOAN_STATUSES).nullable(),
});

export const loanSummary = z.object({
  id: z.string(),
  employeeId: z.string(),
  requestId: z.string().nullable(),
  name: z.string(),
  amount: z.int(),
  balance: z.int(),
  status: z.enum(LOAN_STATUSES),
  next: scheduleRow.nullable(),
  createdAt: dateTime,
});

export const skip = z.object({
  id: z.string(),
  loanId: z.string(),
  month: z.string(),
  reason: z.string(),
  status: z.enum(['submitted', 'approved', 'rejected', 'lapsed']),
  comment: z.string().nullable(),
  createdAt: dateTime,
});

const entry = z.object({
  id: z.string(),
  kind: z.enum(['payout', 'opening', 'deduction', 'repayment', 'writeOff', 'reversal']),
  principal: z.int(),
  interest: z.int(),
  date: z.string(),
  month: z.string().nullable(),
  reference: z.string(),
  note: z.string(),
  reversesId: z.string().nullable(),
  stands: z.boolean(),
});

export const loan = loanSummary.extend({
  terms,
  schedule: z.array(scheduleRow),
  entries: z.array(entry),
  skips: z.array(skip),
  monthWithPayroll: z.string().nullable(),
  expectedFirstMonth: z.string().nullable(),
});
