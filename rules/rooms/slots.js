import { after, millis } from '../common/durations.js';
import { clashesIn, gapsIn } from './availability.js';
import { QUARTER } from './limits.js';

const HALF_HOUR = 2 * QUARTER;

/** A span of a room's day as free and taken stretches, in order. A taken one has `taken`. */
export function stretchesOf(room, span) {
  const busy = clashesIn(room, span).map((taken) => ({
    taken,
    start: taken.start > span.start ? taken.start : span.start,
    end: taken.end < span.end ? taken.end : span.end,
  }));
  return [...busy, ...gapsIn(room, span)].sort((a, b) => millis(a.start) - millis(b.start));
}

/** Cuts a stretch at the half hours. An odd quarter joins its neighbour, to be wide enough to tap. */
export function slotsOf(stretch, today) {
  const [first, last, midnight] = [stretch.start, stretch.end, today.start].map(millis);
  const cuts = [first];
  for (let time = first + HALF_HOUR; time <= last - HALF_HOUR; time += QUARTER) {
    if ((time - midnight) % HALF_HOUR === 0) cuts.push(time);
  }
  return cuts.map((time, index) => ({
    ...stretch,
    start: after(time, 0),
    end: after(cuts[index + 1] ?? last, 0),
  }));
}
