import { HOUR, after, millis } from '../common/durations.js';

export const SERVICES = ['salon', 'relaxation'];

export const DESK_ROLES = ['salon', 'admin'];

/** These hold a seat, and count towards the daily limit and the weekly cap. */
export const ACTIVE_STATUSES = ['booked', 'attended'];

/** How many waitlists one person may be on, over both services. */
export const WAITLIST_PLACES = 3;

export const CANCEL_NOTICE = HOUR;
export const REMINDER_NOTICE = 2 * HOUR;
const PROMOTION_NOTICE = 2 * HOUR;

export function hasStarted({ start }, now) {
  return millis(start) <= millis(now);
}

export function hasEnded({ end }, now) {
  return millis(end) <= millis(now);
}

export function seatsLeft({ capacity, bookedCount }) {
  return capacity - bookedCount;
}

export function cancelDeadline({ start }) {
  return after(start, -CANCEL_NOTICE);
}

export function mayCancel(slot, now) {
  return millis(now) <= millis(cancelDeadline(slot));
}

export function promotionDeadline({ start }) {
  return after(start, -PROMOTION_NOTICE);
}

/** Whether a freed seat still goes to the waitlist, which leaves time to see it and to cancel. */
export function promotesWaitlist(slot, now) {
  return millis(now) <= millis(promotionDeadline(slot));
}

export function isUnseenPromotion({ source, seenAt }) {
  return source === 'waitlist' && !seenAt;
}
