import { z } from 'zod';
import { calendarDate, id, optionalText, requiredText, wholeNumber } from '../common/fields.js';
import { moneyAmount } from '../money/schemas.js';
import { MAX_DOCUMENTS, MAX_MONTHS, METHODS, MULTIPLE_DECIMALS, RATE_DECIMALS } from './limits.js';

const MAX_PREVIEW_MONTHS = 600;

function decimal(label, min, max, places) {
  const message = `${label} must be from ${min} to ${max}, with up to ${places} decimals`;
  return z
    .number(message)
    .min(min, message)
    .max(max, message)
    .refine((value) => Number(value.toFixed(places)) === value, message);
}

const amount = moneyAmount('Amount');
const months = wholeNumber('Months', 1, MAX_MONTHS);
const reason = requiredText('Reason', 500);

export const payrollMonth = z
  .string('Choose a month')
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Enter a month such as 2027-03');

const terms = {
  annualRatePercent: decimal('Yearly rate', 0, 100, RATE_DECIMALS),
  method: z.enum(METHODS, 'Method must be reducing or flat'),
  instalmentUnit: moneyAmount('Instalment unit'),
};

export const schedulePreviewInput = z.object({
  amount,
  months: wholeNumber('Months', 1, MAX_PREVIEW_MONTHS),
  ...terms,
});

export const productInput = z
  .object({
    name: requiredText('Name', 60),
    minAmount: moneyAmount('Least amount'),
    maxAmount: moneyAmount('Greatest amount'),
    payMultiple: decimal('Multiple of pay', 0.01, 100, MULTIPLE_DECIMALS),
    minMonths: wholeNumber('Fewest months', 1, MAX_MONTHS),
    maxMonths: wholeNumber('Most months', 1, MAX_MONTHS),
    serviceMonths: wholeNumber('Months of service', 0, 600),
    maxOpen: wholeNumber('Open at once', 1, 10),
    ...terms,
    secondApprovalAbove: moneyAmount('Second approval', { allowZero: true })
      .nullable()
      .default(null),
    active: z.boolean().default(true),
  })
  .refine((product) => product.maxAmount >= product.minAmount, {
    path: ['maxAmount'],
    message: 'Greatest amount cannot be below the least',
  })
  .refine((product) => product.maxMonths >= product.minMonths, {
    path: ['maxMonths'],
    message: 'Most months cannot be below the fewest',
  });

export const loanSettingsInput = z.object({
  capPercent: wholeNumber('Share of net pay', 1, 100),
  cutOffDay: wholeNumber('Cut-off day', 1, 31),
});

export const payProfileInput = z
  .object({
    netPay: moneyAmount('Net monthly pay'),
    hireDate: calendarDate,
    // An empty date field gives ''.
    contractEnd: z
      .union([calendarDate, z.literal(''), z.null()], 'Enter a valid date')
      .default(null)
      .overwrite((date) => date || null),
    onHold: z.boolean().default(false),
  })
  .refine(({ hireDate, contractEnd }) => !contractEnd || contractEnd >= hireDate, {
    path: ['contractEnd'],
    message: 'The contract cannot end before the hire date',
  });

export const requestInput = z.object({
  productId: id,
  productVersion: z.int().optional(),
  amount,
  months,
  reason,
  documentKeys: z.array(id).max(MAX_DOCUMENTS, `Add up to ${MAX_DOCUMENTS} documents`).default([]),
  consent: z.literal(true, 'Agree to the deductions to send your request'),
});

export const rejectionInput = z
  .object({
    reason,
    suggestedAmount: moneyAmount('Suggested amount').nullable().default(null),
    suggestedMonths: months.nullable().default(null),
  })
  .refine((input) => input.suggestedAmount === null || input.suggestedMonths !== null, {
    path: ['suggestedMonths'],
    message: 'Suggest the months too',
  })
  .refine((input) => input.suggestedMonths === null || input.suggestedAmount !== null, {
    path: ['suggestedAmount'],
    message: 'Suggest an amount too',
  });

export const reasonInput = z.object({ reason });

export const payoutInput = z.object({
  date: calendarDate,
  reference: requiredText('Reference', 80),
});

export const repaymentInput = z.object({
  amount,
  date: calendarDate,
  reference: optionalText('Reference', 80).default(''),
});

export const skipInput = z.object({ month: payrollMonth, reason });

export const payrollLineInput = z.object({
  amount: moneyAmount('Amount deducted', { allowZero: true }),
});
