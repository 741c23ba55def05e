import { ACTIVE_STATUSES } from '@companion/rules/salon/booking';
import { busyStaff } from '@companion/rules/salon/staffing';
import { createContext } from '../../infra/context.js';
import { toStaff } from '../../infra/live/audience.js';
import { updateSlot } from './slots.js';

const PAUSE_MS = 400;

/**
 * Tells everyone the new counts, at once after a quiet spell and otherwise once per pause.
 * Screens patch their slots from the event, so that a rush causes no requests of its own.
 */
function createSeatAnnouncer(services) {
  const changed = new Map();
  let timer;

  function flush() {
    timer = changed.size > 0 && setTimeout(flush, PAUSE_MS).unref();
    if (!timer) return;
    const slots = [...changed.values()];
    changed.clear();
    createContext(services).publish(toStaff, 'booking.changed', { module: 'salon', slots });
  }

  return function announce({ id, revision, capacity, bookedCount, waitingCount, busyStaffIds }) {
    if (changed.get(id)?.revision > revision) return;
    changed.set(id, { id, revision, capacity, bookedCount, waitingCount, busyStaffIds });
    if (!timer) flush();
  };
}

export function activeBookingsIn({ db }, ...slots) {
  return db
    .selectFrom('serviceBookings')
    .select(['id', 'staffId', 'preferredStaffId', 'slotId'])
    .where(
      'slotId',
      'in',
      slots.map(({ id }) => id),
    )
    .where('status', 'in', ACTIVE_STATUSES)
    .orderBy('id')
    .execute();
}

/** Derives a slot's counts from its rows, so they cannot drift. The table refuses an overfull one. */
export async function recountSeats(tx, slot) {
  const bookings = await activeBookingsIn(tx, slot);
  const counted = await updateSlot(tx, slot.id, (eb) => ({
    bookedCount: bookings.length,
    busyStaffIds: JSON.stringify(busyStaff(slot, bookings)),
    waitingCount: eb
      .selectFrom('waitlistPlaces')
      .select(eb.fn.countAll().as('count'))
      .where('slotId', '=', slot.id)
      .where('status', '=', 'waiting'),
    revision: eb('revision', '+', 1),
  }));
  if (slot.start < tx.week.end) {
    tx.afterCommit(() => tx.services.part(createSeatAnnouncer)(counted));
  }
  return counted;
}
