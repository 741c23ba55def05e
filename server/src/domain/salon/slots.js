import { hasEnded, hasStarted, seatsLeft } from '@companion/rules/salon/booking';
import { insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { describeTime } from './alerts.js';

export const SLOT_FULL = 'slot_full';

export function slotsOf({ db }, service) {
  return db
    .selectFrom('serviceSlots')
    .selectAll()
    .where('service', '=', service)
    .where('removed', '=', false)
    .orderBy('start')
    .orderBy('id');
}

export function slotsWithin(context, service, { start, end }) {
  return slotsOf(context, service).where('start', '>=', start).where('start', '<', end).execute();
}

export async function requireSlot({ db }, id) {
  const slot = await db
    .selectFrom('serviceSlots')
    .selectAll()
    .where('id', '=', id)
    .where('removed', '=', false)
    .executeTakeFirst();
  if (!slot) throw notFound('Slot');
  return slot;
}

export async function addSlots({ db }, slots) {
  const rows = slots.map((slot) => ({
    ...slot,
    id: newId(),
    staffIds: JSON.stringify(slot.staffIds),
    busyStaffIds: '[]',
  }));
  await insertAll(db, 'serviceSlots', rows);
  return rows.map(({ id }) => id);
}

export function updateSlot({ db }, id, changes) {
  return db
    .updateTable('serviceSlots')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function checkNotClosed({ closedReason }) {
  if (closedReason) throw conflict('slot_closed', `This slot is closed: ${closedReason}`);
}

export function checkNotEnded(tx, slot) {
  if (hasEnded(slot, tx.now)) throw invalid('slot_ended', 'This slot is already over');
}

export function checkSeatLeft(slot, message = 'This slot is full. You can join its waitlist.') {
  if (seatsLeft(slot) === 0) throw conflict(SLOT_FULL, message);
}

/** A slot of this week that is open and has not started, or for a walk-in, has not ended. */
export async function requireOpenSlot(tx, id, { isWalkIn = false } = {}) {
  const slot = await requireSlot(tx, id);
  const week = tx.calendar.weekOf(tx.now);
  if (slot.start >= week.end) {
    const opens = describeTime(tx.calendar, week.end);
    throw invalid('not_this_week', `Only this week can be booked. Next week opens on ${opens}.`);
  }
  checkNotEnded(tx, slot);
  if (!isWalkIn && hasStarted(slot, tx.now)) {
    throw invalid('slot_started', 'This slot has already started');
  }
  checkNotClosed(slot);
  return slot;
}
