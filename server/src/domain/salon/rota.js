import { weekdayOf } from '@companion/rules/office/calendar';
import { announceBooking, tell } from './alerts.js';
import { listStaff } from './catalog.js';
import { updateBooking } from './seating.js';
import { recountSeats } from './seats.js';
import { slotsOf, updateSlot } from './slots.js';
import { visits } from './visits.js';

/** The template's slots name whoever works that weekday; an extra slot keeps its own names. */
export function staffFor(slot, staff, calendar) {
  const worksIt = ({ id, weekdays }) =>
    slot.origin === 'extra'
      ? slot.staffIds.includes(id)
      : weekdays.includes(weekdayOf(calendar.dateOf(slot.start)));
  return staff.filter((member) => member.active && worksIt(member)).map(({ id }) => id);
}

async function dropLostWishes(tx, slot) {
  const booked = await visits(tx)
    .where('slotId', '=', slot.id)
    .where('status', '=', 'booked')
    .where('preferredStaffId', 'is not', null)
    .execute();
  for (const visit of booked) {
    if (slot.staffIds.includes(visit.preferredStaffId)) continue;
    announceBooking(tx, await updateBooking(tx, visit.id, { preferredStaffId: null }));
    await tell(tx, [visit.employeeId], slot, {
      title: `${visit.staff} is no longer available`,
      detail: 'Your booking stands.',
      subjectId: visit.id,
    });
  }
}

/** Brings the names on coming slots into line with the staff list. */
export async function restaff(tx, service) {
  const staff = await listStaff(tx, service);
  for (const slot of await slotsOf(tx, service).where('start', '>', tx.now).execute()) {
    const staffIds = JSON.stringify(staffFor(slot, staff, tx.calendar));
    if (staffIds === JSON.stringify(slot.staffIds)) continue;
    const restaffed = await updateSlot(tx, slot.id, { staffIds });
    if (slot.bookedCount === 0) continue;
    await dropLostWishes(tx, restaffed);
    await recountSeats(tx, restaffed);
  }
}
