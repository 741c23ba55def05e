import { expect, test } from 'vitest';
import { officeCalendar } from '../office/calendar.js';
import { firstAvailable, weekAtAGlance } from './availability.js';

const calendar = officeCalendar([{ from: 0, minutes: 0 }]);
const now = '2027-03-31T12:00:00.000Z';

function slot(id, start, details) {
  const empty = { capacity: 2, bookedCount: 0, staffIds: ['marco', 'jade'], busyStaffIds: [] };
  return { id, start: `2027-${start}:00.000Z`, ...empty, ...details };
}

const slots = [
  slot('started', '03-31T12:00'),
  slot('mine', '03-31T13:00', { bookedCount: 1 }),
  slot('later', '03-31T14:00'),
  slot('full', '04-01T09:00', { bookedCount: 2 }),
  slot('closed', '04-02T09:00', { closedReason: 'Holiday' }),
  slot('jadeOnly', '04-03T09:00', { bookedCount: 1, busyStaffIds: ['marco'] }),
];
const bookings = [{ id: 'booking', slotId: 'mine', start: slots[1].start }];

test('a week over two months shows how free each of its seven days is', () => {
  const days = weekAtAGlance({ slots, bookings, now, calendar });

  expect(days.map(({ date, state, seats }) => `${date.slice(5)} ${state} ${seats}`)).toEqual([
    '03-29 past 0',
    '03-30 past 0',
    '03-31 free 3',
    '04-01 full 0',
    '04-02 closed 0',
    '04-03 free 1',
    '04-04 none 0',
  ]);
});

test('the first available slot skips a booked day, unless that booking is being moved', () => {
  const glance = (staffId) => weekAtAGlance({ slots, bookings, staffId, now, calendar });

  expect(firstAvailable(glance()).id).toBe('jadeOnly');
  expect(firstAvailable(glance(), 'booking').id).toBe('later');
  expect(firstAvailable(glance('marco'))).toBeUndefined();
});

test('a day on which the chosen staff member does not work is not called full', () => {
  const [, , today] = weekAtAGlance({ slots, bookings, staffId: 'idris', now, calendar });

  expect(today).toMatchObject({ state: 'away', seats: 0 });
});
