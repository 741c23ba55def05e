import { after } from '@companion/rules/common/durations';
import { REMINDER_NOTICE } from '@companion/rules/salon/booking';
import { newId } from '../../infra/ids.js';
import { announceBooking } from './alerts.js';
import { endPlaces } from './places.js';
import { recountSeats } from './seats.js';

/** The columns that tie a booking to a slot. One made this close to the start needs no reminder. */
export function seatColumns({ calendar, now }, slot) {
  return {
    slotId: slot.id,
    activeDate: calendar.dateOf(slot.start),
    remindedAt: slot.start <= after(now, REMINDER_NOTICE) ? now : null,
  };
}

export function newBooking(tx, slot, details) {
  return {
    ...details,
    ...seatColumns(tx, slot),
    id: newId(),
    service: slot.service,
    status: 'booked',
    createdAt: tx.now,
  };
}

/** Follows the arrival of bookings in a slot, and returns the slot as it now is. */
export async function settleIn(tx, slot, bookings) {
  for (const booking of bookings) {
    if (slot.waitingCount > 0) await endPlaces(tx, slot, 'seated', booking.employeeId);
    announceBooking(tx, booking);
  }
  return recountSeats(tx, slot);
}

/** Writes a booking whose rules have been checked. */
export async function seat(tx, slot, details) {
  const booking = newBooking(tx, slot, details);
  await tx.db.insertInto('serviceBookings').values(booking).execute();
  return { id: booking.id, slot: await settleIn(tx, slot, [booking]) };
}

export function updateBooking({ db }, id, changes) {
  return db
    .updateTable('serviceBookings')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
