import { clashesIn, gapsIn, lengthsFrom } from '@companion/rules/rooms/availability';
import { QUARTER } from '@companion/rules/rooms/limits';
import { lengthOf } from '@companion/rules/rooms/times';

export const USUAL_LENGTH = 2 * QUARTER;
export const COMMON_LENGTHS = [1, 2, 3, 4, 6, 8, 12, 16].map((quarters) => quarters * QUARTER);

/** How long the room stays free from `start`: 0 when it is taken then. */
export function freeLengthFrom(room, start, today) {
  const [gap] = gapsIn(room, { start, end: today.end });
  return gap?.start === start ? lengthOf(gap) : 0;
}

/** The common lengths up to `longest`, and that one too if the rules allow it. */
export function lengthsUpTo(longest, start, today) {
  return lengthsFrom(start, today).filter(
    (length) => length === longest || (length < longest && COMMON_LENGTHS.includes(length)),
  );
}

/** What the booking sheet opens with for a tapped time: the usual length, or less if it ends sooner. */
export function draftAt(room, start, today) {
  const rest = { start, end: today.end };
  const stretch =
    freeLengthFrom(room, start, today) || lengthOf({ start, end: clashesIn(room, rest)[0].end });
  return { roomId: room.id, start, length: Math.min(USUAL_LENGTH, stretch, lengthOf(rest)) };
}

export function draftOf({ roomId, start, end }) {
  return { roomId, start, length: lengthOf({ start, end }) };
}
