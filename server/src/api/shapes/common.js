import { id } from '@companion/rules/common/fields';
import { z } from 'zod';

/** An instant in a reply. The server wrote it, so it is described and not checked again. */
export const dateTime = z.string().meta({ format: 'date-time' });

export const refusal = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

/** How a colleague appears inside another record. */
export const person = z.object({
  id: z.string(),
  name: z.string(),
  avatarUrl: z.string().nullable(),
});

export const directoryEntry = person.extend({
  title: z.string(),
  departmentId: z.string(),
  department: z.string(),
  phoneExt: z.string(),
  active: z.boolean(),
});

export const office = z.object({
  companyName: z.string(),
  switchboard: z.string(),
  timeZone: z.string().nullable(),
  offsets: z.array(z.object({ from: dateTime, minutes: z.number() })).nullable(),
  currency: z.string().nullable(),
  currencyDigits: z.int().nullable(),
  currencyLocked: z.boolean(),
});

export const pageQuery = z.object({
  cursor: id.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const toggle = z.object({ enabled: z.boolean() });

export function listOf(item) {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
