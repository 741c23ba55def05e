import { hasStarted, seatsLeft } from './booking.js';
import { isStaffFree } from './staffing.js';

function freeSeats(slot, staffId) {
  if (slot.closedReason || (staffId && !isStaffFree(slot, staffId))) return 0;
  return seatsLeft(slot);
}

function stateOf({ slots, seats, isPast, staffId }) {
  if (isPast) return 'past';
  if (slots.length === 0) return 'none';
  if (slots.every((slot) => slot.closedReason)) return 'closed';
  if (staffId && !slots.some(({ staffIds }) => staffIds.includes(staffId))) return 'away';
  return seats > 0 ? 'free' : 'full';
}

/**
 * Monday to Sunday as one person sees it: each day's slots still to come, how free they are
 * (with `staffId`, for that staff member), and the person's own active booking.
 */
export function weekAtAGlance({ slots, bookings, staffId, now, calendar }) {
  return calendar.weekOf(now).days.map((day) => {
    const isOnDay = ({ start }) => start >= day.start && start < day.end;
    const all = slots.filter(isOnDay);
    const coming = all.filter((slot) => !hasStarted(slot, now));
    const free = coming.filter((slot) => freeSeats(slot, staffId) > 0);
    const seats = free.reduce((sum, slot) => sum + seatsLeft(slot), 0);
    const isPast = day.date < calendar.dateOf(now) || (all.length > 0 && coming.length === 0);
    return {
      date: day.date,
      slots: coming,
      free,
      seats,
      capacity: coming.reduce((sum, slot) => sum + (slot.closedReason ? 0 : slot.capacity), 0),
      state: stateOf({ slots: coming, seats, isPast, staffId }),
      booking: bookings.find(isOnDay),
    };
  });
}

/** The earliest free slot on a day that the person has not booked, `movingId` aside. */
export function firstAvailable(days, movingId) {
  return days
    .filter(({ booking }) => !booking || booking.id === movingId)
    .flatMap(({ free, booking }) => free.filter(({ id }) => id !== booking?.slotId))[0];
}
