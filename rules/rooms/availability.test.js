import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, after } from '../common/durations.js';
import { officeCalendar } from '../office/calendar.js';
import {
  alternativesTo,
  clashesIn,
  findRooms,
  lengthsFrom,
  matchesFilters,
  stateOf,
} from './availability.js';
import { doorCodeOf, roomIdIn } from './doorCodes.js';
import { QUARTER } from './limits.js';
import { slotsOf, stretchesOf } from './slots.js';
import { brokenRule, lengthOf, nextQuarter, quartersOf, spanFrom } from './times.js';

const at = (time) => after(`2027-03-10T${time}Z`, 0);
const span = (times) => ({ start: at(times.slice(0, 5)), end: at(times.slice(6)) });
const today = span('00:00–24:00');
const room = (id, capacity, ...taken) => ({
  id,
  capacity,
  favourite: false,
  taken: taken.map(span),
});
const told = (offers) => offers.map((offer) => `${offer.room.id} ${offer.start.slice(11, 16)}`);

test('a start is rounded up, never down', () => {
  expect(['10:00', '10:00:00.001', '10:14'].map((time) => nextQuarter(at(time)))).toEqual(
    ['10:00', '10:15', '10:15'].map(at),
  );
});

test('a room’s state looks past back-to-back bookings', () => {
  const busy = room('a', 4, '10:00–11:00', '11:00–11:30', '14:00–24:00');
  const stateAt = (time) => stateOf(busy, at(time), today);
  expect(stateAt('10:20')).toMatchObject({ isFree: false, freeAt: at('11:30') });
  expect(stateAt('11:30')).toEqual({ isFree: true, until: at('14:00') });
  expect(stateAt('15:00')).toMatchObject({ isFree: false, freeAt: undefined });
  expect(stateOf(room('b', 4), at('15:00'), today)).toEqual({ isFree: true, until: undefined });
});

test('rooms come soonest first, then the smallest that fits, then favourites', () => {
  const rooms = [
    room('large', 12),
    room('gappy', 4, '10:30–11:00'),
    room('plain', 6),
    { ...room('liked', 6), favourite: true },
    room('tiny', 2),
    room('full', 4, '10:00–23:30'),
  ];
  expect(told(findRooms(rooms, { people: 3, length: HOUR, from: at('10:00') }, today))).toEqual([
    'liked 10:00',
    'plain 10:00',
    'large 10:00',
    'gappy 11:00',
  ]);
});

test('filters take any chosen floor, and all the chosen equipment', () => {
  const fitted = { floor: '2', equipment: ['screen'], favourite: false };
  const matches = (filters) => matchesFilters(fitted, { floors: [], equipment: [], ...filters });
  expect(matches({ floors: ['1', '2'], equipment: ['screen'] })).toBe(true);
  expect(matches({ floors: ['1'] })).toBe(false);
  expect(matches({ equipment: ['screen', 'video'] })).toBe(false);
  expect(matches({ onlyFavourites: true })).toBe(false);
});

test('alternatives are like rooms at the same time, and the same room later', () => {
  const wanted = room('wanted', 6, '10:00–11:00');
  const ask = (others) =>
    told(
      alternativesTo(
        { room: wanted, people: 2, ...span('10:30–11:30') },
        [wanted, ...others],
        at('09:00'),
        today,
      ),
    );
  expect(ask([room('small', 2), room('hall', 30), room('twin', 6)])).toEqual([
    'twin 10:30',
    'hall 10:30',
    'wanted 11:00',
  ]);
  expect(ask([room('booth', 1)])).toEqual(['wanted 11:00', 'wanted 12:00', 'wanted 13:00']);
});

test('when Berlin’s clocks go forward, no 02:xx is offered and 01:30 plus an hour is 03:30', () => {
  const berlin = officeCalendar([
    { from: '2027-01-01T00:00Z', minutes: 60 },
    { from: '2027-03-28T01:00Z', minutes: 120 },
  ]);
  const day = berlin.day('2027-03-28');
  const offered = quartersOf(day).map(berlin.timeOf);

  expect(offered).toHaveLength(92);
  expect(offered.filter((time) => time.startsWith('02:'))).toEqual([]);
  expect(berlin.timeOf(spanFrom(berlin.instantAt(day.date, '01:30'), HOUR).end)).toBe('03:30');
  expect(lengthsFrom(berlin.instantAt(day.date, '23:30'), day)).toEqual([QUARTER, 2 * QUARTER]);
});

test('slots cover the rest of any day once, and every alternative can be booked', () => {
  const quarters = quartersOf(today);
  const schedule = fc.uniqueArray(fc.nat(95), { maxLength: 24 }).map((picked) => {
    const edges = picked.sort((a, b) => a - b).map((index) => quarters[index]);
    const spans = edges.slice(1).map((end, index) => ({ start: edges[index], end }));
    return spans.filter((_span, index) => index % 3 !== 2);
  });

  fc.assert(
    fc.property(fc.array(schedule, { minLength: 1 }), fc.nat(92), (schedules, index) => {
      const rooms = schedules.map((taken, id) => ({ ...room(id, 4), taken }));
      const rest = { start: quarters[index], end: today.end };
      const slots = stretchesOf(rooms[0], rest).flatMap((stretch) => slotsOf(stretch, today));
      expect(slots.flatMap(quartersOf)).toEqual(quartersOf(rest));
      for (const slot of slots) expect(clashesIn(rooms[0], slot)[0]).toBe(slot.taken);

      const wish = { room: rooms[0], people: 1, ...spanFrom(rest.start, HOUR) };
      for (const offer of alternativesTo(wish, rooms, today.start, today)) {
        expect(clashesIn(offer.room, offer)).toEqual([]);
        expect(brokenRule(offer, today.start, today)).toBeUndefined();
        expect(lengthOf(offer)).toBe(HOUR);
      }
    }),
    { seed: 4 },
  );
});

test('a door code names its room, and other codes name none', () => {
  expect(roomIdIn(doorCodeOf('https://office.example', 'a-1'))).toBe('a-1');
  expect(['', 'lunch', 'https://x/app/rooms/door/../admin'].filter(roomIdIn)).toEqual([]);
});
