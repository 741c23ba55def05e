import { z } from 'zod';
import { calendarDate, id, optionalText, requiredText } from '../common/fields.js';
import { moneyAmount } from '../money/schemas.js';
import { MAX_RECEIPTS } from './limits.js';

const NO_RECEIPT = 'Add a photo of the receipt';

export const claimInput = z.object({
  memberName: requiredText('Member', 120),
  amount: moneyAmount('Amount'),
  serviceDate: calendarDate,
  receiptKeys: z
    .array(id, NO_RECEIPT)
    .min(1, NO_RECEIPT)
    .max(MAX_RECEIPTS, `A claim can have up to ${MAX_RECEIPTS} photos`)
    .overwrite((keys) => [...new Set(keys)]),
});

export const claimDecisionInput = z
  .object({
    status: z.enum(['approved', 'rejected'], 'Approve or reject the claim'),
    comment: optionalText('Comment', 500).default(''),
  })
  .refine(({ status, comment }) => status === 'approved' || comment, {
    path: ['comment'],
    error: 'Say why the claim is rejected',
  });
