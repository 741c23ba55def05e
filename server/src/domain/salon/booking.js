import { cancelDeadline, mayCancel } from '@companion/rules/salon/booking';
import { isStaffFree } from '@companion/rules/salon/staffing';
import { invalid } from '../../infra/refusal.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { requireColleagues } from '../people/directory.js';
import { describeTime, tell } from './alerts.js';
import { editDiary } from './diary.js';
import { checkLimits } from './limits.js';
import { offerFreeSeats } from './promotion.js';
import { seat, seatColumns, settleIn, updateBooking } from './seating.js';
import { checkSeatLeft, requireOpenSlot, requireSlot } from './slots.js';
import { checkStillBooked, requireOwnVisit, requireVisit } from './visits.js';
import { checkStaffFree, checkWishes } from './wishes.js';

async function book(tx, slot, input, details) {
  const wishes = await checkWishes(tx, slot, input);
  checkStaffFree(slot, wishes);
  const { id } = await seat(tx, slot, { ...wishes, ...details });
  return requireVisit(tx, id);
}

export function bookSlot(context, input) {
  return editDiary(context, async (tx) => {
    const slot = await requireOpenSlot(tx, input.slotId);
    await checkLimits(tx, slot, tx.actor.id);
    checkSeatLeft(slot);
    return book(tx, slot, input, { employeeId: tx.actor.id, source: 'self' });
  });
}

export function bookWalkIn(context, { employeeId, ...input }) {
  return editDiary(context, async (tx) => {
    await requireColleagues(tx, [employeeId]);
    const slot = await requireOpenSlot(tx, input.slotId, { isWalkIn: true });
    await checkLimits(tx, slot, employeeId, { byDesk: true });
    checkSeatLeft(slot, 'This slot is full');

    const visit = await book(tx, slot, input, { employeeId, source: 'desk' });
    await tell(tx, [employeeId], slot, {
      title: 'You are booked in',
      detail: 'The front desk made this booking for you.',
      subjectId: visit.id,
    });
    return visit;
  });
}

/** One's own booking, while it may still be cancelled or moved. */
export async function requireChangeable(tx, id) {
  const visit = await requireOwnVisit(tx, id);
  checkStillBooked(visit);
  if (mayCancel(visit, tx.now)) return visit;
  const deadline = describeTime(tx.calendar, cancelDeadline(visit));
  const message = `A booking can be cancelled or moved until 1 hour before it starts (${deadline})`;
  throw invalid('too_late_to_cancel', message);
}

/** A wish that is not restated carries over, as long as the new slot can meet it. */
async function wishesAfterMove(tx, slot, input, visit) {
  const isSameSlot = slot.id === visit.slotId;
  const earlier = visit.preferredStaffId;
  const { preferredStaffId = isSameSlot || isStaffFree(slot, earlier) ? earlier : null } = input;
  const wishes = await checkWishes(tx, slot, { ...input, preferredStaffId }, visit);
  if (!isSameSlot || preferredStaffId !== earlier) checkStaffFree(slot, wishes);
  return wishes;
}

/** Moves a booking, or with its own slot only changes its details. A refusal leaves it as it was. */
export function reschedule(context, id, input) {
  return editDiary(context, async (tx) => {
    const visit = await requireChangeable(tx, id);
    const slot = await requireOpenSlot(tx, input.slotId);
    const isMove = slot.id !== visit.slotId;
    if (slot.service !== visit.service) {
      throw invalid('other_service', `Choose another ${visit.service} slot`);
    }
    await checkLimits(tx, slot, tx.actor.id, { exceptId: id });
    if (isMove) checkSeatLeft(slot, 'That slot is full, so your booking stays as it was');

    const moved = await updateBooking(tx, id, {
      ...(await wishesAfterMove(tx, slot, input, visit)),
      ...(isMove && seatColumns(tx, slot)),
      source: 'self',
    });
    await settleIn(tx, slot, moved);
    if (isMove) {
      await withdrawNotifications(tx, id);
      await offerFreeSeats(tx, await requireSlot(tx, visit.slotId));
    }
    return requireVisit(tx, id);
  });
}
