import { after, millis } from '../common/durations.js';
import { MAX_LENGTH, QUARTER } from './limits.js';
import { lengthOf, nextQuarter, spanFrom } from './times.js';

// A room here has `taken`: its bookings and repair blocks, sorted by start. Instants are ISO text
// in UTC, so they are compared as text.

const ALTERNATIVE_COUNT = 3;

export function clashesIn(room, { start, end }) {
  return room.taken.filter((other) => other.start < end && other.end > start);
}

/** The room's free spans within `span`. */
export function gapsIn(room, span) {
  const gaps = [];
  let { start } = span;
  for (const other of clashesIn(room, span)) {
    if (other.start > start) gaps.push({ start, end: other.start });
    if (other.end > start) start = other.end;
  }
  return start < span.end ? [...gaps, { start, end: span.end }] : gaps;
}

/** `{ isFree, until }`, or `{ isFree, current, freeAt }`. No time means the rest of the day. */
export function stateOf(room, now, today) {
  const rest = { start: after(now, 0), end: today.end };
  const [gap] = gapsIn(room, rest);
  if (gap?.start === rest.start) {
    return { isFree: true, until: gap.end === today.end ? undefined : gap.end };
  }
  return { isFree: false, current: clashesIn(room, rest)[0], freeAt: gap?.start };
}

/** Every length that the rules allow from `start`, whether or not the room is free. */
export function lengthsFrom(start, today) {
  const longest = Math.min(MAX_LENGTH, millis(today.end) - millis(start));
  return Array.from({ length: longest / QUARTER }, (_, index) => (index + 1) * QUARTER);
}

function openingsIn(room, within, length, count) {
  const openings = [];
  for (const gap of gapsIn(room, within)) {
    let span = spanFrom(gap.start, length);
    for (; span.end <= gap.end; span = spanFrom(span.end, length)) {
      if (openings.push({ room, ...span }) === count) return openings;
    }
  }
  return openings;
}

export function matchesFilters(room, { floors, equipment, onlyFavourites }) {
  return (
    (floors.length === 0 || floors.includes(room.floor)) &&
    (!onlyFavourites || room.favourite) &&
    equipment.every((item) => room.equipment.includes(item))
  );
}

function bestFirst(one, other) {
  return (
    millis(one.start) - millis(other.start) ||
    one.room.capacity - other.room.capacity ||
    Number(other.room.favourite) - Number(one.room.favourite)
  );
}

/** Each fitting room's first `{ room, start, end }`: the soonest first, and then the smallest. */
export function findRooms(rooms, { people, length, from }, today) {
  return rooms
    .filter(({ capacity }) => capacity >= people)
    .flatMap((room) => openingsIn(room, { start: from, end: today.end }, length, 1))
    .sort(bestFirst);
}

/**
 * Three ways out of a taken slot. Rooms at least as large come first, since the guest list may
 * not be complete, and the same room's next opening is always among them.
 */
export function alternativesTo({ room, people, ...span }, rooms, now, today) {
  const length = lengthOf(span);
  const others = findRooms(
    rooms.filter(({ id }) => id !== room.id),
    { people, length, from: span.start },
    today,
  );
  const asLarge = others.filter((offer) => offer.room.capacity >= room.capacity);
  const smaller = others
    .filter((offer) => offer.room.capacity < room.capacity)
    .sort((one, other) => other.room.capacity - one.room.capacity);
  const elsewhere = [...asLarge, ...smaller].sort((a, b) => millis(a.start) - millis(b.start));
  const inRoom = (within, count) => openingsIn(room, within, length, count);
  const [next, ...later] = inRoom({ start: span.start, end: today.end }, ALTERNATIVE_COUNT);
  const earlier = inRoom({ start: nextQuarter(now), end: span.start }, Infinity).reverse();

  return [...elsewhere.slice(0, 2), next, ...elsewhere.slice(2), ...later, ...earlier]
    .filter(Boolean)
    .slice(0, ALTERNATIVE_COUNT)
    .sort((one, other) => millis(one.start) - millis(other.start));
}
