import { requireCalendar } from '../office/office.js';

/**
 * Every write to slots, bookings and waitlists runs in here, one at a time over all servers. One
 * cancellation can touch two slots and a stranger's limits, and a salon's few chairs need no finer
 * lock. The transaction also carries the office `calendar` and this `week`.
 */
export function editDiary(context, work) {
  return context.transact(async (tx) => {
    await tx.lock('salon');
    const calendar = await requireCalendar(tx);
    return work({ ...tx, calendar, week: calendar.weekOf(tx.now) });
  });
}
