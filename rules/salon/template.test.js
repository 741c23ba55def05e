import { expect, test } from 'vitest';
import { officeCalendar } from '../office/calendar.js';
import { slotsOfWeek } from './template.js';

const berlin = officeCalendar([
  { from: '2027-01-01T00:00:00Z', minutes: 60 },
  { from: '2027-03-28T01:00:00Z', minutes: 120 },
]);

function timesOnSunday(opensAt, closesAt, details) {
  const days = [1, 2, 3, 4, 5, 6, 7].map((day) => ({ isOpen: day === 7, opensAt, closesAt }));
  const template = { days, breaks: [], slotMinutes: 45, ...details };
  return slotsOfWeek(template, berlin.weekOf('2027-03-24T12:00:00Z'), berlin).map(
    ({ start, end }) => `${berlin.timeOf(start)}–${berlin.timeOf(end)}`,
  );
}

test('slots stop short of a break and of closing, and start again when the break ends', () => {
  const breaks = [
    { start: '10:30', end: '11:10' },
    { start: '10:00', end: '10:45' },
  ];
  expect(timesOnSunday('09:00', '13:00', { breaks })).toEqual([
    '09:00–09:45',
    '11:10–11:55',
    '11:55–12:40',
  ]);
});

test('when the clocks go forward, slots keep their length and none starts in the lost hour', () => {
  expect(timesOnSunday('01:00', '05:00', { slotMinutes: 60 })).toEqual([
    '01:00–03:00',
    '03:00–04:00',
    '04:00–05:00',
  ]);
});
