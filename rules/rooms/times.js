import { after, millis } from '../common/durations.js';
import { LEAD_TIME, MAX_LENGTH, QUARTER } from './limits.js';

const MESSAGES = {
  not_on_quarter: 'Bookings start and end on a quarter hour',
  in_the_past: 'A booking cannot start in the past',
  not_today: 'Rooms can be booked for today only',
  too_short: 'A booking must last at least 15 minutes',
  too_long: 'A booking can last up to 4 hours',
  past_midnight: 'A booking must end by midnight',
  end_in_the_past: 'A booking cannot end in the past',
};

function broken(code, field) {
  return { code, field, message: MESSAGES[code] };
}

function isOnQuarter(instant) {
  return millis(instant) % QUARTER === 0;
}

/** The instant itself when it is on a quarter hour. A start is never rounded down. */
export function nextQuarter(instant) {
  return after(0, Math.ceil(millis(instant) / QUARTER) * QUARTER);
}

export function lengthOf({ start, end }) {
  return millis(end) - millis(start);
}

export function spanFrom(start, length) {
  return { start, end: after(start, length) };
}

/** The start of each quarter hour in a span. */
export function quartersOf(span) {
  const length = Math.max(0, lengthOf(span) / QUARTER);
  return Array.from({ length }, (_, index) => after(span.start, index * QUARTER));
}

/** The first rule that a booking's end breaks, if any: all that a started booking must obey. */
export function brokenEndRule(span, now, today) {
  if (!isOnQuarter(span.end)) return broken('not_on_quarter', 'end');
  if (lengthOf(span) < QUARTER) return broken('too_short', 'end');
  if (lengthOf(span) > MAX_LENGTH) return broken('too_long', 'end');
  if (millis(span.end) > millis(today.end)) return broken('past_midnight', 'end');
  if (millis(span.end) < millis(now)) return broken('end_in_the_past', 'end');
  return undefined;
}

/** The first rule that a new or moved booking breaks, as `{ code, field, message }`, if any. */
export function brokenRule(span, now, today) {
  if (!isOnQuarter(span.start)) return broken('not_on_quarter', 'start');
  if (millis(span.start) < millis(now)) return broken('in_the_past', 'start');
  if (millis(span.start) >= millis(today.end)) return broken('not_today', 'start');
  return brokenEndRule(span, now, today);
}

/** Where "End now" puts the end: the next quarter hour that leaves a booking of 15 minutes. */
export function earliestEnd({ start }, now) {
  return nextQuarter(Math.max(millis(now), millis(start) + QUARTER));
}

/** Whether nobody checked in on time. It is so from that moment, whenever it is written down. */
export function hasLapsed({ releaseAt }, now) {
  return Boolean(releaseAt) && millis(releaseAt) <= millis(now);
}

/** `upcoming`, `running`, `ended`, `released` or `cancelled`. */
export function stageOf(booking, now) {
  if (booking.cancelCause === 'no_show' || hasLapsed(booking, now)) return 'released';
  if (booking.status === 'cancelled') return 'cancelled';
  if (millis(now) < millis(booking.start)) return 'upcoming';
  return millis(now) < millis(booking.end) ? 'running' : 'ended';
}

export function isHeld(booking, now) {
  return ['upcoming', 'running'].includes(stageOf(booking, now));
}

export function checkInOpensAt({ start }) {
  return after(start, -LEAD_TIME);
}

export function isCheckInOpen(booking, now) {
  return isHeld(booking, now) && millis(now) >= millis(checkInOpensAt(booking));
}
