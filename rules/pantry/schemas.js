import { z } from 'zod';
import { id, optionalText, requiredText, wholeNumber } from '../common/fields.js';
import { CATEGORIES, MAX_QUANTITY } from './orders.js';

export const menuItemInput = z.object({
  name: requiredText('Name', 60),
  category: z.enum(CATEGORIES, 'Choose a category'),
  points: wholeNumber('Points', 0, 1000),
  available: z.boolean().default(true),
});

export const orderInput = z.object({
  items: z
    .array(z.object({ menuItemId: id, qty: wholeNumber('Quantity', 1, MAX_QUANTITY) }))
    .min(1, 'Add something to your order')
    .max(50, 'An order can have up to 50 lines'),
  deskLocation: requiredText('Desk', 100),
});

export const declineInput = z.object({ comment: optionalText('Reason', 200).default('') });

export const pantrySettingsInput = z.object({
  weeklyPoints: wholeNumber('The weekly allowance', 0, 10_000),
});
