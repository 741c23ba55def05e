import { z } from 'zod';
import { calendarDate, instant, optionalText, requiredText, timeOfDay } from '../common/fields.js';
import { isPassCode, normaliseCode } from './codes.js';
import { GATE_PASS_TYPES } from './status.js';

const errand = z.object({
  type: z.enum(GATE_PASS_TYPES, 'Choose official or personal'),
  reason: requiredText('Reason', 500),
});

export const gatePassInput = errand.extend({ exitAt: instant, returnAt: instant.nullish() });

export const gatePassForm = errand.extend({
  date: calendarDate,
  exitTime: timeOfDay,
  returnTime: timeOfDay.or(z.literal('')),
});

export const decisionInput = z.object({
  status: z.enum(['approved', 'rejected'], 'Choose approved or rejected'),
  comment: optionalText('Comment', 500).default(''),
});

const visit = z.object({
  guestName: requiredText('Guest name', 100),
  purpose: requiredText('Purpose', 200),
});

export const guestPassInput = visit.extend({ validFrom: instant, validTo: instant });

export const guestPassForm = visit.extend({
  date: calendarDate,
  fromTime: timeOfDay,
  toTime: timeOfDay,
  endsNextDay: z.boolean(),
});

const CODE_SHAPE = 'A pass code has 32 characters: digits and the letters A to F';

export const lookupInput = z.object({
  code: z.string(CODE_SHAPE).overwrite(normaliseCode).refine(isPassCode, CODE_SHAPE),
});

export const scanInput = lookupInput.extend({
  step: z.enum(['exit', 'return', 'entry'], 'Name the step: exit, return or entry'),
});
