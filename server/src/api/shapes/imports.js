import { z } from 'zod';
import { dateTime } from './common.js';

const counts = z.object({
  added: z.int(),
  updated: z.int(),
  deactivated: z.int(),
  unchanged: z.int(),
});

const problem = z.object({
  row: z.int().optional(),
  column: z.string().optional(),
  message: z.string(),
});

const question = z.object({
  key: z.string(),
  message: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
});

const change = z.object({
  row: z.int().optional(),
  action: z.enum(['added', 'updated', 'deactivated']),
  label: z.string(),
  fields: z.array(z.object({ column: z.string(), from: z.string(), to: z.string() })),
});

export const preview = z.object({
  problems: z.array(problem),
  problemCount: z.int(),
  questions: z.array(question),
  counts,
  changes: z.array(change),
  ignoredColumns: z.array(z.string()),
  needsColleague: z.boolean(),
  fingerprint: z.string().nullable(),
});

export const outcome = z.object({ status: z.enum(['applied', 'unchanged', 'held']), counts });

export const description = z.object({
  columns: z.array(z.object({ name: z.string(), required: z.boolean().optional() })),
  canDeactivateMissing: z.boolean(),
  held: z.array(
    z.object({
      id: z.string(),
      fileName: z.string(),
      requestedById: z.string(),
      requestedBy: z.string(),
      createdAt: dateTime,
    }),
  ),
});
