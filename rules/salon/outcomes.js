import { DAY, millis } from '../common/durations.js';
import { hasStarted, isUnseenPromotion, mayCancel } from './booking.js';

export const CORRECTION_DAYS = 7;

/** Why the desk may not give a booking this status, or null. `booked` takes a mark back. */
export function markingObstacle(booking, status, now, calendar) {
  if (booking.status === 'cancelled') return 'already_cancelled';
  if (millis(now) > millis(booking.end) + CORRECTION_DAYS * DAY) return 'too_late_to_mark';
  if (calendar.dateOf(now) < calendar.dateOf(booking.start)) return 'too_early_to_mark';
  if (status !== 'no_show') return null;
  if (isUnseenPromotion(booking)) return 'promotion_unseen';
  return hasStarted(booking, now) ? null : 'not_started';
}

/** In the last hour the desk frees only a seat that its holder gave up or never asked for. */
export function mayRelease(booking, now) {
  if (booking.status !== 'booked') return false;
  const wasNotChosen = booking.source === 'desk' || isUnseenPromotion(booking);
  return mayCancel(booking, now) || Boolean(booking.absenceReportedAt) || wasNotChosen;
}
