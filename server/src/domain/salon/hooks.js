import { MINUTE } from '@companion/rules/common/durations';
import { SERVICES } from '@companion/rules/salon/booking';
import { hasRows } from '../../infra/db/hasRows.js';
import { findCalendar } from '../office/office.js';
import { freeSeat } from './cancelling.js';
import { editDiary } from './diary.js';
import { openWeek } from './layout.js';
import { placesOf } from './places.js';
import { sendReminders } from './reminders.js';
import { isUpcoming, ownVisits, titleOf, visits } from './visits.js';
import { giveUpPlace } from './waitlist.js';

async function openWeeks(context) {
  const calendar = await findCalendar(context);
  if (calendar) for (const service of SERVICES) await openWeek(context, service, calendar);
}

export const jobs = [
  { name: 'salon.openWeeks', everyMs: MINUTE, run: openWeeks },
  { name: 'salon.remind', everyMs: MINUTE, run: sendReminders },
];

export async function releaseLeaver(context, employeeId) {
  if (!(await findCalendar(context))) return;
  await editDiary(context, async (tx) => {
    for (const place of await placesOf(tx, employeeId)) await giveUpPlace(tx, place);
    const upcoming = visits(tx).where('employeeId', '=', employeeId).where(isUpcoming(tx));
    for (const visit of await upcoming.execute()) await freeSeat(tx, visit, 'leaving');
  });
}

export async function hasFutureBookings(context) {
  return Boolean(await visits(context).where(isUpcoming(context)).limit(1).executeTakeFirst());
}

export async function appointments(context) {
  const upcoming = await ownVisits(context).where(isUpcoming(context)).execute();
  return upcoming.map((visit) => ({
    id: visit.id,
    module: visit.service,
    title: titleOf(visit),
    detail: visit.staff ?? '',
    start: visit.start,
    end: visit.end,
    link: `/${visit.service}?tab=upcoming`,
  }));
}

export async function setUpSteps({ db }) {
  return { salon: await hasRows(db.selectFrom('serviceSlots').where('removed', '=', false)) };
}
