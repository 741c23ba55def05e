import { hasEnded, hasStarted, seatsLeft } from '@companion/rules/salon/booking';
import { insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { describeTime } from './alerts.js';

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

export function findSlots({ db }, ids) {
  return db
    .selectFrom('serviceSlots')
    .selectAll()
    .where('id', 'in', ids)
    .where('removed', '=', false)
    .execute();
}

export function pickSlot(slots, id) {
  const slot = slots.find((one) => one.id === id);
  if (!slot) throw notFound('Slot');
  return slot;
}

export async function requireSlot(context, id) {
  return pickSlot(await findSlots(context, [id]), id);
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
  if (seatsLeft(slot) === 0) throw conflict('slot_full', message);
}

/** A slot must be of this week, open and not started, or for a walk-in, not ended. */
export function checkOpen(tx, slot, { isWalkIn = false } = {}) {
  if (slot.start >= tx.week.end) {
    const opens = describeTime(tx.calendar, tx.week.end);
    throw invalid('not_this_week', `Only this week can be booked. Next week opens on ${opens}.`);
  }
  checkNotEnded(tx, slot);
  if (!isWalkIn && hasStarted(slot, tx.now)) {
    throw invalid('slot_started', 'This slot has already started');
  }
  checkNotClosed(slot);
}
