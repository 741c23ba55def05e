import { z } from 'zod';

export const id = z.string().min(1).max(64);

/** Any ISO 8601 instant, normalised to UTC so that stored instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time' })
  .refine((value) => /^(19|2\d)\d\d-/.test(value), 'Enter a valid date and time')
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()));

export const calendarDate = z.iso
  .date('Enter a valid date')
  .refine((value) => /^(19|2\d)\d\d-/.test(value), 'Enter a valid date');

export const timeOfDay = z.iso.time({ precision: -1, error: 'Enter a time such as 09:30' });

export function optionalText(label, max) {
  return z
    .string(`${label} must be text`)
    .trim()
    .max(max, `${label} can be up to ${max.toLocaleString('en-US')} characters`);
}

export function requiredText(label, max) {
  return z
    .string(`${label} is required`)
    .trim()
    .min(1, `${label} is required`)
    .check(...optionalText(label, max).def.checks);
}

export function wholeNumber(label, min, max) {
  const range = `${min.toLocaleString('en-US')} to ${max.toLocaleString('en-US')}`;
  const message = `${label} must be a whole number from ${range}`;
  return z.int(message).min(min, message).max(max, message);
}
