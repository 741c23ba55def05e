import { GATE_PASS_TYPES } from '@companion/rules/passes/status';
import { z } from 'zod';
import { dateTime, directoryEntry, person } from './common.js';

// Each reader has a shape of their own, and a reply drops whatever its shape does not name.

const pass = z.object({
  id: z.string(),
  scannedOutAt: dateTime.nullable(),
  scannedInAt: dateTime.nullable(),
});

const gatePassAtGate = pass.extend({
  employee: directoryEntry,
  type: z.enum(GATE_PASS_TYPES),
  exitAt: dateTime,
  returnAt: dateTime.nullable(),
  status: z.enum(['pending', 'approved', 'rejected', 'used', 'expired', 'cancelled']),
});

export const gatePassForApprover = gatePassAtGate.extend({
  employeeId: z.string(),
  departmentId: z.string(),
  reason: z.string(),
  expiresAt: dateTime,
  approverId: z.string().nullable(),
  approver: person.nullable(),
  comment: z.string().nullable(),
});

export const ownGatePass = gatePassForApprover.extend({ code: z.string() });

export const visit = pass.extend({
  hostId: z.string(),
  host: person,
  guestName: z.string(),
  purpose: z.string(),
  validFrom: dateTime,
  validTo: dateTime,
  status: z.enum(['active', 'used', 'expired', 'revoked']),
});

export const ownGuestPass = visit.extend({ code: z.string() });

const verdict = z.discriminatedUnion('valid', [
  z.object({ valid: z.literal(true), step: z.enum(['exit', 'return', 'entry']) }),
  z.object({ valid: z.literal(false), problem: z.string(), message: z.string() }),
]);

export const passSummary = z.discriminatedUnion('kind', [
  gatePassAtGate.extend({ kind: z.literal('gate'), verdict }),
  visit.extend({ kind: z.literal('guest'), verdict }),
]);
