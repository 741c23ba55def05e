import { cancelDeadline, mayCancel, seatsLeft } from '@companion/rules/salon/booking';
import { busyStaff, isStaffFree } from '@companion/rules/salon/staffing';
import { forAll, insertAll } from '../../infra/db/bulk.js';
import { invalid, orRefusal } from '../../infra/refusal.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { requireColleagues } from '../people/directory.js';
import { openAdmission } from './admission.js';
import { describeTime, tell } from './alerts.js';
import { editDiary } from './diary.js';
import { checkDailyLimit } from './limits.js';
import { offerFreeSeats } from './promotion.js';
import { newBooking, seat, seatColumns, settleIn, updateBooking } from './seating.js';
import { activeBookingsIn } from './seats.js';
import { checkOpen, checkSeatLeft, requireSlot } from './slots.js';
import { checkStillBooked, requireOwnVisit, requireVisit, visits } from './visits.js';
import { checkStaffFree, checkWishes, offeredTreatments } from './wishes.js';

/** Answers each `{ actor, input }` in order, with its visit or its refusal. */
export async function bookSeats(tx, requests) {
  const { slots, treatments, admit } = await openAdmission(tx, requests);
  const withSeats = slots.filter((slot) => seatsLeft(slot) > 0);
  const earlier = withSeats.length > 0 ? await activeBookingsIn(tx, ...withSeats) : [];
  const added = [];
  const within = (slot, bookings) => bookings.filter(({ slotId }) => slotId === slot.id);

  function book({ actor, input }) {
    const { slot, holder } = admit({ actor, input });
    checkSeatLeft(slot);
    const wishes = checkWishes(treatments, slot, input);
    checkStaffFree(slot, wishes);

    const booking = newBooking(tx, slot, { ...wishes, employeeId: actor.id, source: 'self' });
    added.push(booking);
    holder.bookings.push(booking);
    slot.bookedCount += 1;
    slot.busyStaffIds = busyStaff(slot, within(slot, [...earlier, ...added]));
    return booking;
  }

  const outcomes = requests.map((request) => orRefusal(() => book(request)));
  await insertAll(tx.db, 'serviceBookings', added);
  for (const slot of withSeats) {
    const arrivals = within(slot, added);
    if (arrivals.length > 0) await settleIn(tx, slot, arrivals);
  }
  const addedIds = added.map(({ id }) => id);
  const booked = await forAll(addedIds, (ids) => visits(tx).where('booking.id', 'in', ids));
  return outcomes.map((outcome) => booked.find(({ id }) => id === outcome.id) ?? outcome);
}

export function bookWalkIn(context, { employeeId, ...input }) {
  return editDiary(context, async (tx) => {
    await requireColleagues(tx, [employeeId]);
    const slot = await requireSlot(tx, input.slotId);
    checkOpen(tx, slot, { isWalkIn: true });
    await checkDailyLimit(tx, slot, employeeId, { byDesk: true });
    checkSeatLeft(slot, 'This slot is full');
    const wishes = checkWishes(await offeredTreatments(tx), slot, input);
    checkStaffFree(slot, wishes);

    const { id } = await seat(tx, slot, { ...wishes, employeeId, source: 'desk' });
    await tell(tx, [employeeId], slot, {
      title: 'You are booked in',
      detail: 'The front desk made this booking for you.',
      subjectId: id,
    });
    return requireVisit(tx, id);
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
  const wishes = checkWishes(
    await offeredTreatments(tx),
    slot,
    { ...input, preferredStaffId },
    visit,
  );
  if (!isSameSlot || preferredStaffId !== earlier) checkStaffFree(slot, wishes);
  return wishes;
}

/** Moves a booking, or with its own slot only changes its details. A refusal leaves it as it was. */
export function reschedule(context, id, input) {
  return editDiary(context, async (tx) => {
    const visit = await requireChangeable(tx, id);
    const slot = await requireSlot(tx, input.slotId);
    checkOpen(tx, slot);
    const isMove = slot.id !== visit.slotId;
    if (slot.service !== visit.service) {
      throw invalid('other_service', `Choose another ${visit.service} slot`);
    }
    await checkDailyLimit(tx, slot, tx.actor.id, { exceptId: id });
    if (isMove) checkSeatLeft(slot, 'That slot is full, so your booking stays as it was');

    const moved = await updateBooking(tx, id, {
      ...(await wishesAfterMove(tx, slot, input, visit)),
      ...(isMove && seatColumns(tx, slot)),
      source: 'self',
    });
    await settleIn(tx, slot, [moved]);
    if (isMove) {
      await withdrawNotifications(tx, id);
      await offerFreeSeats(tx, await requireSlot(tx, visit.slotId));
    }
    return requireVisit(tx, id);
  });
}
