import { expect, test } from 'vitest';
import { officeCalendar } from '../office/calendar.js';
import { intentFor } from './intent.js';

const at = (day, time) => `2027-03-${day}T${time}:00.000Z`;
const free = { id: 'slot', start: at(10, '15:00'), capacity: 1, bookedCount: 0 };
const full = { ...free, bookedCount: 1 };
const booked = (day, time) => ({
  id: `${day}`,
  slotId: 'other',
  status: 'booked',
  start: at(day, time),
});
const [soon, tonight, tomorrow] = [booked(10, '10:30'), booked(10, '18:00'), booked(11, '09:00')];
const placesIn = (...ids) => ids.map((slotId) => ({ slotId }));

test.each([
  ['a free slot', free, {}, 'book', null],
  ['a full slot', full, {}, 'wait', null],
  ['a free slot on a booked day', free, { bookings: [tonight] }, 'move', null],
  ['the same, in that booking’s last hour', free, { bookings: [soon] }, 'book', 'oneADay'],
  ['a full slot on a booked day', full, { bookings: [tonight] }, 'wait', 'oneADay'],
  ['a slot over the cap', free, { bookings: [tomorrow], weeklyCap: 1 }, 'book', 'weeklyCap'],
  ['a fourth waitlist', full, { places: placesIn('a', 'b', 'c') }, 'wait', 'tooManyPlaces'],
  ['a closed slot', { ...free, closedReason: 'Ill' }, {}, 'book', 'closed'],
  ['a move to a full slot', full, { moving: tomorrow }, 'move', 'fullForMove'],
  ['a move to a booked day', free, { moving: tomorrow, bookings: [tonight] }, 'move', 'oneADay'],
])('choosing %s', (_, slot, own, kind, obstacle) => {
  const calendar = officeCalendar([{ from: 0, minutes: 0 }]);
  const person = { bookings: [], places: [], now: at(10, '10:00'), calendar, ...own };

  expect(intentFor(slot, person)).toMatchObject({ kind, obstacle });
});
