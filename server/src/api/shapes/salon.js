import { service } from '@companion/rules/salon/schemas';
import { z } from 'zod';
import { dateTime } from './common.js';

const optionalId = z.string().nullable();

export const serviceQuery = z.object({ service });

export const treatment = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  active: z.boolean(),
});

export const staffMember = z.object({
  id: z.string(),
  name: z.string(),
  weekdays: z.array(z.int()),
  active: z.boolean(),
});

export const closure = z.object({
  id: z.string(),
  service,
  firstDate: z.string(),
  lastDate: z.string(),
  reason: z.string(),
});

export const slot = z.object({
  id: z.string(),
  service,
  start: dateTime,
  end: dateTime,
  capacity: z.int(),
  bookedCount: z.int(),
  waitingCount: z.int(),
  staffIds: z.array(z.string()),
  busyStaffIds: z.array(z.string()),
  closedReason: z.string().nullable(),
  revision: z.int(),
});

const request = z.object({
  id: z.string(),
  slotId: z.string(),
  employeeId: z.string(),
  service,
  start: dateTime,
  end: dateTime,
  treatmentId: optionalId,
  treatment: z.string().nullable(),
  preferredStaffId: optionalId,
  note: z.string(),
  createdAt: dateTime,
});

export const waitlistPlace = request.extend({ position: z.int() });

export const booking = request.extend({
  status: z.enum(['booked', 'cancelled', 'attended', 'no_show']),
  source: z.enum(['self', 'waitlist', 'desk']),
  staffId: optionalId,
  staff: z.string().nullable(),
  seenAt: dateTime.nullable(),
  absenceReportedAt: dateTime.nullable(),
  cancelledBy: z.enum(['self', 'desk', 'closure', 'leaving']).nullable(),
  cancelReason: z.string().nullable(),
});
