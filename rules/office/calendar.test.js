import { expect, test } from 'vitest';
import { officeCalendar } from './calendar.js';

const berlin = officeCalendar([
  { from: '2027-01-01T00:00:00Z', minutes: 60 },
  { from: '2027-03-28T01:00:00Z', minutes: 120 },
  { from: '2027-10-31T01:00:00Z', minutes: 60 },
]);

test('the day on which clocks go forward has 23 hours', () => {
  expect(berlin.day('2027-03-28')).toEqual({
    date: '2027-03-28',
    start: '2027-03-27T23:00:00.000Z',
    end: '2027-03-28T22:00:00.000Z',
  });
});

test('a skipped time means the jump, and a repeated time means the first', () => {
  expect(berlin.instantAt('2027-03-28', '02:30')).toBe('2027-03-28T01:00:00.000Z');
  expect(berlin.instantAt('2027-10-31', '02:30')).toBe('2027-10-31T00:30:00.000Z');
});

test('a week that spans two months runs from Monday to Sunday', () => {
  const { days } = berlin.weekOf('2027-04-04T21:59:00Z');
  expect([days[0].date, days[6].date]).toEqual(['2027-03-29', '2027-04-04']);
  expect(berlin.weekOf('2027-04-04T22:00:00Z').days[0].date).toBe('2027-04-05');
});
