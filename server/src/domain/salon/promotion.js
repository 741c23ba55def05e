import {
  cancelDeadline,
  hasStarted,
  promotesWaitlist,
  seatsLeft,
} from '@companion/rules/salon/booking';
import { isStaffFree } from '@companion/rules/salon/staffing';
import { withdrawNotifications } from '../notifications/notify.js';
import { tell } from './alerts.js';
import { activeIn } from './limits.js';
import { peopleWaitingIn, waitingIn } from './places.js';
import { seat } from './seating.js';
import { recountSeats } from './seats.js';
import { readServiceSettings } from './serviceSettings.js';

/** The first in line for the free seats, without those booked that day or at the weekly cap. */
async function nextInLine(tx, slot) {
  const { weeklyCap } = await readServiceSettings(tx, slot.service);
  const held = (eb) =>
    eb
      .selectFrom('serviceBookings')
      .select(eb.fn.countAll().as('count'))
      .whereRef('serviceBookings.employeeId', '=', 'waitlistPlaces.employeeId')
      .where('service', '=', slot.service)
      .where(activeIn(tx.week));
  const date = tx.calendar.dateOf(slot.start);
  return waitingIn(tx, slot)
    .where((eb) => eb(held(eb).where('activeDate', '=', date), '=', 0))
    .$if(Boolean(weeklyCap), (query) => query.where((eb) => eb(held(eb), '<', weeklyCap)))
    .limit(seatsLeft(slot))
    .execute();
}

async function promote(tx, slot, { employeeId, treatmentId, preferredStaffId, note }) {
  const seated = await seat(tx, slot, {
    employeeId,
    treatmentId,
    preferredStaffId: isStaffFree(slot, preferredStaffId) ? preferredStaffId : null,
    note,
    source: 'waitlist',
  });
  await tell(tx, [employeeId], slot, {
    title: 'A seat came free and is now yours',
    detail: `You can cancel until ${tx.calendar.timeOf(cancelDeadline(slot))}.`,
    subjectId: seated.id,
  });
  return seated.slot;
}

async function openToAll(tx, slot) {
  await withdrawNotifications(tx, slot.id);
  await tell(tx, await peopleWaitingIn(tx, slot), slot, {
    title: 'A seat came free',
    detail: 'The first person to book it gets it.',
    subjectId: slot.id,
  });
}

/** Follows anything that may have freed seats in a slot, in the transaction that freed them. */
export async function offerFreeSeats(tx, changedSlot) {
  let slot = await recountSeats(tx, changedSlot);
  const isWanted = slot.waitingCount > 0 && seatsLeft(slot) > 0 && !hasStarted(slot, tx.now);
  if (!isWanted) return slot;

  if (!promotesWaitlist(slot, tx.now)) await openToAll(tx, slot);
  else for (const place of await nextInLine(tx, slot)) slot = await promote(tx, slot, place);
  return slot;
}
