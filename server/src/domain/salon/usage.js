import { shiftDate, weekdayOf } from '@companion/rules/office/calendar';
import { csvFile } from '../../infra/exports/csvFile.js';
import { requireCalendar } from '../office/office.js';
import { slotsOf } from './slots.js';

const FIGURES = {
  seats: 'Seats',
  filled: 'Seats filled',
  waitlisted: 'Joined the waitlist',
  attended: 'Attended',
  noShows: 'No-shows',
  cancelled: 'Cancelled',
};

function countIn(eb, table, status) {
  return eb
    .selectFrom(table)
    .select(eb.fn.countAll().as('count'))
    .whereRef('slotId', '=', 'serviceSlots.id')
    .$if(Boolean(status), (query) => query.where('status', '=', status));
}

/** One row a slot, for this week and those before. A closed slot counts against nobody. */
async function usageBySlot(context, { service, weeks }) {
  const calendar = await requireCalendar(context);
  const week = calendar.weekOf(context.now);
  const from = calendar.instantAt(shiftDate(week.days[0].date, 7 * (1 - weeks)));
  const slots = await slotsOf(context, service)
    .select((eb) => [
      countIn(eb, 'waitlistPlaces').as('waitlisted'),
      countIn(eb, 'serviceBookings', 'attended').as('attended'),
      countIn(eb, 'serviceBookings', 'no_show').as('noShows'),
      countIn(eb, 'serviceBookings', 'cancelled').as('cancelled'),
    ])
    .where('start', '>=', from)
    .where('start', '<', week.end)
    .where('closedReason', 'is', null)
    .execute();

  return slots.map((slot) => ({
    ...slot,
    date: calendar.dateOf(slot.start),
    time: calendar.timeOf(slot.start),
    seats: slot.capacity,
    // A no-show's seat was booked, unless a walk-in then took it.
    filled: Math.min(slot.capacity, slot.bookedCount + slot.noShows),
  }));
}

function total(rows) {
  const sumOf = (figure) => rows.reduce((sum, row) => sum + row[figure], 0);
  return Object.fromEntries(Object.keys(FIGURES).map((figure) => [figure, sumOf(figure)]));
}

function totalsBy(rows, keyOf) {
  const keys = rows.map(keyOf);
  return [...new Set(keys)]
    .sort()
    .map((key) => ({ key, ...total(rows.filter((_, index) => keys[index] === key)) }));
}

export async function readUsage(context, range) {
  const rows = await usageBySlot(context, range);
  return {
    total: total(rows),
    byWeek: totalsBy(rows, ({ date }) => shiftDate(date, 1 - weekdayOf(date))),
    byWeekday: totalsBy(rows, ({ date }) => String(weekdayOf(date))),
    byHour: totalsBy(rows, ({ time }) => `${time.slice(0, 2)}:00`),
  };
}

export async function exportUsage(context, range) {
  const rows = await usageBySlot(context, range);
  const columns = { date: 'Date', time: 'Time', ...FIGURES };
  return csvFile(
    `${range.service}-usage`,
    Object.values(columns),
    rows.map((row) => Object.keys(columns).map((column) => row[column])),
  );
}
