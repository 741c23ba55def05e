import { hasEnded, mayCancel } from '@companion/rules/salon/booking';
import { mayRelease } from '@companion/rules/salon/outcomes';
import { invalid } from '../../infra/refusal.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { holdersOf } from '../people/accounts.js';
import { readEntry } from '../people/directory.js';
import { announceBooking, tell } from './alerts.js';
import { requireChangeable } from './booking.js';
import { editDiary } from './diary.js';
import { offerFreeSeats } from './promotion.js';
import { updateBooking } from './seating.js';
import { requireSlot } from './slots.js';
import { checkStillBooked, requireOwnVisit, requireVisit } from './visits.js';

/** `cancelledBy` is `self`, `desk`, `closure` or `leaving`. The caller sees to the slot. */
export async function markCancelled(tx, id, cancelledBy, cancelReason = null) {
  const changes = { status: 'cancelled', activeDate: null, cancelledBy, cancelReason };
  announceBooking(tx, await updateBooking(tx, id, changes));
  await withdrawNotifications(tx, id);
}

export async function freeSeat(tx, { id, slotId }, cancelledBy) {
  await markCancelled(tx, id, cancelledBy);
  await offerFreeSeats(tx, await requireSlot(tx, slotId));
  return requireVisit(tx, id);
}

export function cancelBooking(context, id) {
  return editDiary(context, async (tx) => freeSeat(tx, await requireChangeable(tx, id), 'self'));
}

export function releaseBooking(context, id) {
  return editDiary(context, async (tx) => {
    const visit = await requireVisit(tx, id);
    checkStillBooked(visit);
    if (!mayRelease(visit, tx.now)) {
      const message = 'In the last hour a seat is freed only once its holder says they can’t come';
      throw invalid('too_late_to_cancel', message);
    }
    const released = await freeSeat(tx, visit, 'desk');
    await tell(tx, [visit.employeeId], visit, {
      title: 'The front desk cancelled your booking',
      detail: 'It does not count against you.',
      tab: 'past',
    });
    return released;
  });
}

async function deskStaff(tx) {
  const receptionists = await holdersOf(tx, 'salon');
  return receptionists.length > 0 ? receptionists : holdersOf(tx, 'admin');
}

/** "I can't make it": too late to cancel, so the booking stands and the desk decides. */
export function reportAbsence(context, id) {
  return editDiary(context, async (tx) => {
    const visit = await requireOwnVisit(tx, id);
    checkStillBooked(visit);
    if (visit.absenceReportedAt) return visit;
    if (mayCancel(visit, tx.now)) {
      throw invalid('can_still_cancel', 'There is still time to cancel this booking yourself');
    }
    if (hasEnded(visit, tx.now)) throw invalid('slot_ended', 'This visit is already over');

    announceBooking(tx, await updateBooking(tx, id, { absenceReportedAt: tx.now }));
    await tell(tx, await deskStaff(tx), visit, {
      title: `${(await readEntry(tx, tx.actor.id)).name} can’t make it`,
      detail: 'You can free the seat for someone else.',
      link: `/front-desk?service=${visit.service}&date=${tx.calendar.dateOf(visit.start)}`,
      subjectId: id,
    });
    return requireVisit(tx, id);
  });
}
