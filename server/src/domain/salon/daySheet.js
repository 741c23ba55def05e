import { ACTIVE_STATUSES } from '@companion/rules/salon/booking';
import { assignStaff } from '@companion/rules/salon/staffing';
import { forAll } from '../../infra/db/bulk.js';
import { requireCalendar } from '../office/office.js';
import { findEntries } from '../people/directory.js';
import { listStaff, listTreatments } from './catalog.js';
import { closuresFrom, covers } from './closing.js';
import { openWeek } from './layout.js';
import { waitingIn } from './places.js';
import { slotsWithin } from './slots.js';
import { visits } from './visits.js';

const WAITING_NAMES = 5;

function frontOfLine(context, slot) {
  return slot.waitingCount > 0 ? waitingIn(context, slot).limit(WAITING_NAMES).execute() : [];
}

function withStaff(slot, bookings, staff) {
  const active = bookings.filter(({ status }) => ACTIVE_STATUSES.includes(status));
  const assigned = assignStaff(slot, active);
  return bookings.map((booking) => {
    const staffId = assigned.get(booking.id) ?? booking.staffId;
    return { ...booking, staffId, staff: staff.find(({ id }) => id === staffId)?.name ?? null };
  });
}

/** One day of one service: each slot with who is coming, who takes them, and who is next in line. */
export async function readDaySheet(context, { service, date: askedDate }) {
  const calendar = await requireCalendar(context);
  const date = askedDate ?? calendar.dateOf(context.now);
  await openWeek(context, service, calendar);
  const [slots, staff, treatments, closures] = await Promise.all([
    slotsWithin(context, service, calendar.day(date)),
    listStaff(context, service),
    listTreatments(context, service),
    closuresFrom(context, service, date),
  ]);
  const slotIds = slots.map(({ id }) => id);
  const [bookings, ...lines] = await Promise.all([
    forAll(slotIds, (ids) =>
      visits(context)
        .where('slotId', 'in', ids)
        .where('status', '!=', 'cancelled')
        .orderBy('booking.id'),
    ),
    ...slots.map((slot) => frontOfLine(context, slot)),
  ]);
  const employeeIds = [...bookings, ...lines.flat()].map(({ employeeId }) => employeeId);
  const people = await findEntries(context, employeeIds);
  const named = bookings.map((booking) => ({
    ...booking,
    employee: people.get(booking.employeeId),
  }));

  return {
    date,
    closure: closures.find((closure) => covers(closure, date)) ?? null,
    staff: staff.filter(({ active }) => active),
    treatments: treatments.filter(({ active }) => active),
    items: slots.map((slot, index) => ({
      ...slot,
      bookings: withStaff(
        slot,
        named.filter(({ slotId }) => slotId === slot.id),
        staff,
      ),
      nextInLine: lines[index].map(({ employeeId }) => people.get(employeeId)),
    })),
  };
}
