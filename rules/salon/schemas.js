import { z } from 'zod';
import { DAY, millis } from '../common/durations.js';
import {
  calendarDate,
  id,
  instant,
  optionalText,
  requiredText,
  timeOfDay,
  wholeNumber,
} from '../common/fields.js';
import { SERVICES } from './booking.js';
import { MAX_BREAKS } from './template.js';

export const service = z.enum(SERVICES, 'Choose salon or relaxation');

const capacity = wholeNumber('Seats', 1, 1000);
const staffIds = z.array(id).max(50).default([]);

function endsAfterStart(start, end, message) {
  return z.refine((value) => value[end] > value[start], { path: [end], message });
}

export const visitDetails = z.object({
  treatmentId: id.nullish(),
  preferredStaffId: id.nullish(),
  note: optionalText('The note', 200).optional(),
});

export const bookingInput = visitDetails.extend({ slotId: id });

export const outcomeInput = z.object({
  status: z.enum(['attended', 'no_show', 'booked'], 'Choose attended, no_show or booked'),
  staffId: id.optional(),
});

export const reasonInput = z.object({ reason: requiredText('A reason', 120) });

export const closureInput = reasonInput
  .extend({
    services: z.array(service).min(1, 'Choose at least one service').max(SERVICES.length),
    firstDate: calendarDate,
    lastDate: calendarDate,
  })
  .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
    path: ['lastDate'],
    message: 'The last day cannot be before the first',
  });

export const treatmentInput = z.object({
  name: requiredText('Name', 60),
  description: optionalText('Description', 120).default(''),
  active: z.boolean().default(true),
});

export const staffInput = z.object({
  name: requiredText('Name', 60),
  weekdays: z
    .array(wholeNumber('A weekday', 1, 7))
    .max(7)
    .default([1, 2, 3, 4, 5, 6, 7]),
  active: z.boolean().default(true),
});

const openingHours = z
  .object({ isOpen: z.boolean(), opensAt: timeOfDay, closesAt: timeOfDay })
  .check(endsAfterStart('opensAt', 'closesAt', 'Closing must be after opening'));

const pause = z
  .object({ start: timeOfDay, end: timeOfDay })
  .check(endsAfterStart('start', 'end', 'A break must end after it starts'));

export const templateInput = z.object({
  days: z.array(openingHours).length(7, 'Give seven days, Monday first'),
  breaks: z.array(pause).max(MAX_BREAKS, `A day can have up to ${MAX_BREAKS} breaks`).default([]),
  slotMinutes: wholeNumber('Slot length', 10, 240),
  capacity,
});

export const weeklyCapInput = z.object({
  weeklyCap: wholeNumber('The weekly cap', 1, 7).nullable(),
});

export const capacityInput = z.object({ capacity });

const slotEndsAfterStart = endsAfterStart('start', 'end', 'The slot must end after it starts');

export const slotInput = z
  .object({ service, start: instant, end: instant, capacity, staffIds })
  .check(slotEndsAfterStart)
  .refine(({ start, end }) => !(millis(end) - millis(start) > DAY), {
    path: ['end'],
    message: 'A slot can be up to 24 hours long',
  });

/** The same slot as a form holds it, by the office's wall clock. */
export const slotForm = z
  .object({ date: calendarDate, start: timeOfDay, end: timeOfDay, capacity, staffIds })
  .check(slotEndsAfterStart);
