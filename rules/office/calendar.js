import { DAY, MINUTE, after, millis } from '../common/durations.js';

/** The `YYYY-MM-DD` date that lies `days` after `date`. */
export function shiftDate(date, days) {
  return after(date, days * DAY).slice(0, 10);
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date) {
  return new Date(date).getUTCDay() || 7;
}

/**
 * Office days and wall-clock times, from a table of `{ from, minutes }` UTC offsets.
 * Phones have no dependable zone data, so the server sends the table and both sides use this.
 */
export function officeCalendar(offsets) {
  const changes = offsets.map(({ from, minutes }) => ({ from: millis(from), minutes })).reverse();

  function changeAt(time) {
    return changes.find((change) => change.from <= time) ?? changes[changes.length - 1];
  }

  function offsetAt(instant) {
    return changeAt(millis(instant)).minutes;
  }

  function wallClock(instant) {
    return after(instant, offsetAt(instant) * MINUTE);
  }

  /** A time that occurs twice means the first; one that the clocks skip, the moment they jump. */
  function instantAt(date, time = '00:00') {
    const wall = millis(`${date}T${time}Z`);
    const candidates = [wall - DAY, wall + DAY].map((near) => wall - offsetAt(near) * MINUTE);
    const real = candidates.find((candidate) => millis(wallClock(candidate)) === wall);
    return new Date(real ?? changeAt(candidates[0]).from).toISOString();
  }

  function dateOf(instant) {
    return wallClock(instant).slice(0, 10);
  }

  function timeOf(instant) {
    return wallClock(instant).slice(11, 16);
  }

  function day(date) {
    return { date, start: instantAt(date), end: instantAt(shiftDate(date, 1)) };
  }

  function dayOf(instant) {
    return day(dateOf(instant));
  }

  function weekOf(instant) {
    const date = dateOf(instant);
    const monday = shiftDate(date, 1 - weekdayOf(date));
    const days = Array.from({ length: 7 }, (_, index) => day(shiftDate(monday, index)));
    return { start: days[0].start, end: days[6].end, days };
  }

  return { offsetAt, instantAt, dateOf, timeOf, day, dayOf, weekOf };
}
