export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970 of a Date, an ISO string or such a number. */
export function millis(instant) {
  return new Date(instant).getTime();
}

/** The ISO instant that lies `duration` milliseconds after `instant`. */
export function after(instant, duration) {
  return new Date(millis(instant) + duration).toISOString();
}

export function overlaps(one, other) {
  return millis(one.start) < millis(other.end) && millis(one.end) > millis(other.start);
}
