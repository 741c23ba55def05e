import { hasStarted, isUnseenPromotion } from '@companion/rules/salon/booking';
import { CORRECTION_DAYS, markingObstacle } from '@companion/rules/salon/outcomes';
import { assignStaff } from '@companion/rules/salon/staffing';
import { invalid } from '../../infra/refusal.js';
import { announceBooking } from './alerts.js';
import { checkStaffBelong } from './catalog.js';
import { editDiary } from './diary.js';
import { checkDailyLimit } from './limits.js';
import { updateBooking } from './seating.js';
import { activeBookingsIn, recountSeats } from './seats.js';
import { checkNotClosed, checkSeatLeft, requireSlot } from './slots.js';
import { checkStillBooked, requireOwnVisit, requireVisit } from './visits.js';

const OBSTACLES = {
  too_late_to_mark: `A visit can be marked or corrected for ${CORRECTION_DAYS} days`,
  too_early_to_mark: 'A visit can be marked from its own day',
  not_started: 'A no-show can be marked once the slot has started',
  promotion_unseen: 'They never saw this seat from the waitlist, so it is not a no-show',
};

async function whoServes(tx, slot, visit) {
  return assignStaff(slot, await activeBookingsIn(tx, slot)).get(visit.id) ?? visit.staffId;
}

/** Marks a visit attended or a no-show, corrects that, or with `booked` takes the mark back. */
export function markOutcome(context, id, { status, staffId }) {
  return editDiary(context, async (tx) => {
    const visit = await requireVisit(tx, id);
    if (visit.status === 'cancelled') checkStillBooked(visit);
    const obstacle = markingObstacle(visit, status, tx.now, tx.calendar);
    if (obstacle) throw invalid(obstacle, OBSTACLES[obstacle]);

    const slot = await requireSlot(tx, visit.slotId);
    if (status !== 'attended' && status !== visit.status) checkNotClosed(slot);
    // A no-show holds no seat, so a walk-in or another booking may have taken its place.
    if (visit.status === 'no_show' && status !== 'no_show') {
      await checkDailyLimit(tx, slot, visit.employeeId, { byDesk: true });
      checkSeatLeft(slot, 'Their seat has since gone to someone else');
    }
    if (staffId) await checkStaffBelong(tx, slot.service, [staffId]);

    const marked = await updateBooking(tx, id, {
      status,
      activeDate: status === 'no_show' ? null : tx.calendar.dateOf(slot.start),
      staffId: status === 'booked' ? null : (staffId ?? (await whoServes(tx, slot, visit))),
    });
    announceBooking(tx, marked);
    await recountSeats(tx, slot);
    return requireVisit(tx, id);
  });
}

/** The app calls this once it has shown a promotion. Seeing it after the start is too late to count. */
export function acknowledgePromotion(context, id) {
  return editDiary(context, async (tx) => {
    const visit = await requireOwnVisit(tx, id);
    if (!isUnseenPromotion(visit) || hasStarted(visit, tx.now)) return;
    announceBooking(tx, await updateBooking(tx, id, { seenAt: tx.now }));
  });
}
