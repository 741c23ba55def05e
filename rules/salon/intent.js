import { WAITLIST_PLACES, hasStarted, mayCancel, seatsLeft } from './booking.js';

function slotObstacle(slot, now) {
  if (slot.closedReason) return 'closed';
  return hasStarted(slot, now) ? 'started' : null;
}

function moveObstacle(slot, moving, sameDay, now) {
  if (!mayCancel(moving, now)) return 'tooLateToMove';
  if (sameDay && sameDay.id !== moving.id) return 'oneADay';
  return seatsLeft(slot) === 0 && slot.id !== moving.slotId ? 'fullForMove' : null;
}

function newObstacle(slot, sameDay, { bookings, places, weeklyCap }) {
  if (sameDay) return 'oneADay';
  if (weeklyCap && bookings.length >= weeklyCap) return 'weeklyCap';
  if (seatsLeft(slot) > 0) return null;
  if (places.some(({ slotId }) => slotId === slot.id)) return 'alreadyWaiting';
  return places.length >= WAITLIST_PLACES ? 'tooManyPlaces' : null;
}

/**
 * What choosing a slot means for someone with these bookings and places: to `book`, to `wait`, or
 * to `move` a booking. A free slot on a day they have booked offers to move that booking there.
 * `obstacle` names the rule that the server would refuse it by.
 */
export function intentFor(slot, { moving, now, calendar, ...own }) {
  const date = calendar.dateOf(slot.start);
  const sameDay = own.bookings.find(({ start }) => calendar.dateOf(start) === date);
  const isFree = seatsLeft(slot) > 0;
  const maySwap = isFree && sameDay?.status === 'booked' && mayCancel(sameDay, now);
  const booking = moving ?? (maySwap ? sameDay : undefined);

  const ownObstacle = booking
    ? moveObstacle(slot, booking, sameDay, now)
    : newObstacle(slot, sameDay, own);
  const newKind = isFree ? 'book' : 'wait';
  return {
    kind: booking ? 'move' : newKind,
    booking,
    obstacle: slotObstacle(slot, now) ?? ownObstacle,
  };
}
