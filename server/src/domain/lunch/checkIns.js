import { toRoles } from '../../infra/live/audience.js';
import { conflict, invalid } from '../../infra/refusal.js';
import { requireCalendar } from '../office/office.js';

async function requireSite({ db }, siteCode) {
  const site = await db
    .selectFrom('lunchSites')
    .select('name')
    .where('siteCode', '=', siteCode)
    .executeTakeFirst();
  if (!site) throw invalid('unknown_site', 'This code is not for one of our canteens');
  return site;
}

async function alreadyCheckedIn({ db, actor }, date, calendar) {
  const { at } = await db
    .selectFrom('lunchCheckIns')
    .select('at')
    .where('employeeId', '=', actor.id)
    .where('date', '=', date)
    .executeTakeFirstOrThrow();
  return conflict('already_checked_in', `Already checked in at ${calendar.timeOf(at)}`, { at });
}

export function checkInForLunch(context, { siteCode, date }) {
  return context.transact(async (tx) => {
    const calendar = await requireCalendar(tx);
    const site = await requireSite(tx, siteCode);
    if (date !== calendar.dateOf(tx.now)) {
      throw invalid('not_today', 'This code is for another day. Ask the canteen for today’s.');
    }

    const checkIn = await tx.db
      .insertInto('lunchCheckIns')
      .values({ employeeId: tx.actor.id, date, siteCode, at: tx.now })
      .onConflict((clash) => clash.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!checkIn) throw await alreadyCheckedIn(tx, date, calendar);
    tx.publish(toRoles('admin'), 'lunch.changed', { date });
    return { ...checkIn, siteName: site.name };
  });
}
