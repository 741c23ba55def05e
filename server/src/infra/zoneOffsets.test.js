import { officeCalendar } from '@companion/rules/office/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { zoneOffsets } from './zoneOffsets.js';

const ZONES = [
  'Europe/Berlin',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'America/Santiago',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'UTC',
];

test.each(ZONES)('the calendar for %s agrees with the system’s zone data', (timeZone) => {
  const offsets = zoneOffsets(timeZone, new Date('2027-06-01'));
  const calendar = officeCalendar(offsets);
  const system = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const aroundChanges = offsets
    .slice(1)
    .flatMap(({ from }) => [[new Date(Date.parse(from) - 1)], [new Date(from)]]);

  fc.assert(
    fc.property(
      fc.date({ min: new Date('2025-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
      (at) => {
        expect(`${calendar.dateOf(at)} ${calendar.timeOf(at)}`).toBe(system.format(at));
        const { start, end } = calendar.dayOf(at);
        expect(start <= at.toISOString() && at.toISOString() < end).toBe(true);
      },
    ),
    { seed: 1, examples: aroundChanges },
  );
});
