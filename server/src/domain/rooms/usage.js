import { shiftDate } from '@companion/rules/office/calendar';
import { csvFile } from '../../infra/exports/csvFile.js';
import { requireCalendar } from '../office/office.js';
import { byName } from './records.js';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const QUARTERS_PER_HOUR = 4;

function quartersIn({ db }, { start, end }) {
  return db.selectFrom('roomQuarters').where('start', '>=', start).where('start', '<', end);
}

/** Meetings that are over and were not called off, and those of them that nobody checked in to. */
function countMeetings({ db, now }, { start }) {
  return db
    .selectFrom('roomBookings')
    .select(({ fn }) => [
      'roomId',
      fn.countAll().as('meetings'),
      fn.count('checkedInAt').as('checkIns'),
    ])
    .where('end', '>', start)
    .where('end', '<=', now)
    .where((eb) => eb.or([eb('status', '=', 'booked'), eb('cancelCause', '=', 'no_show')]))
    .groupBy('roomId')
    .execute();
}

/**
 * How much of each hour each room was booked, over the last `days` days including today.
 * Days without a single booking are left out, so that weekends do not water the figures down.
 */
export async function readUsage(context, { days }) {
  const calendar = await requireCalendar(context);
  const today = calendar.dayOf(context.now);
  const first = calendar.day(shiftDate(today.date, 1 - days));
  const period = { start: first.start, end: today.end };

  const [rooms, quarters, starts, meetings] = await Promise.all([
    context.db.selectFrom('rooms').selectAll().execute(),
    quartersIn(context, period)
      .select(({ fn }) => ['roomId', 'hour', fn.countAll().as('count')])
      .groupBy(['roomId', 'hour'])
      .execute(),
    quartersIn(context, period).select('start').distinct().execute(),
    countMeetings(context, period),
  ]);
  const openDays = new Set(starts.map(({ start }) => calendar.dateOf(start))).size;
  const booked = new Map(quarters.map((row) => [`${row.roomId} ${row.hour}`, row.count]));

  const items = rooms.sort(byName).map(({ id, name, floor, active }) => {
    const hours = HOURS.map((hour) => (booked.get(`${id} ${hour}`) ?? 0) / QUARTERS_PER_HOUR);
    const counts = meetings.find(({ roomId }) => roomId === id) ?? { meetings: 0, checkIns: 0 };
    return {
      id,
      name,
      floor,
      active,
      hoursBooked: hours.reduce((sum, count) => sum + count),
      // The hour that repeats when clocks go back can be booked twice over.
      shareByHour: hours.map((count) => Math.min(1, count / (openDays || 1))),
      meetings: counts.meetings,
      noShows: counts.meetings - counts.checkIns,
    };
  });
  return {
    from: first.date,
    to: today.date,
    openDays,
    items: items.filter((room) => room.active || room.hoursBooked + room.meetings > 0),
  };
}

export async function exportUsage(context, period) {
  const { from, to, items } = await readUsage(context, period);
  const percent = (share) => Math.round(share * 100);
  const hourColumns = HOURS.map((hour) => `${String(hour).padStart(2, '0')}:00 booked %`);
  return csvFile(
    `room-usage-${from}-to-${to}`,
    ['Room', 'Floor', 'Hours booked', 'Meetings', 'No-shows', 'No-show %', ...hourColumns],
    items.map((room) => [
      room.name,
      room.floor,
      room.hoursBooked,
      room.meetings,
      room.noShows,
      room.meetings > 0 ? percent(room.noShows / room.meetings) : '',
      ...room.shareByHour.map(percent),
    ]),
  );
}
