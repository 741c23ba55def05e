import { requireCalendar } from '../office/office.js';
import { callOff } from './callOff.js';

async function releaseNoShows(tx) {
  const lapsed = await tx.db
    .selectFrom('roomBookings')
    .select('id')
    .where('releaseAt', '<=', tx.now)
    .execute();
  for (const booking of lapsed) await callOff(tx, booking, 'no_show');
}

/**
 * The transaction of every change to bookings; `work` gets it with `calendar` and `today`.
 * Such changes are few and short, so one lock orders them all: a move between rooms cannot
 * deadlock, and no booking slips past a repair block, a closed room or a leaver's clean-up.
 * No-shows are released first, so that no command depends on the job that does the same.
 */
export function roomCommand(context, work) {
  return context.transact(async (plain) => {
    await plain.lock('rooms');
    const calendar = await requireCalendar(plain);
    const tx = { ...plain, calendar, today: calendar.dayOf(plain.now) };
    await releaseNoShows(tx);
    return work(tx);
  });
}
