import { newestFirst } from '../../infra/db/paging.js';
import { calendarFile } from '../../infra/exports/calendarFile.js';
import { linkTo } from './announce.js';
import { requireHeld } from './checks.js';
import {
  attendedBy,
  describeBooking,
  describeBookings,
  heldBookings,
  readAttended,
} from './records.js';

export async function listBookings(context, page) {
  const attended = context.db
    .selectFrom('roomBookings')
    .$call(attendedBy(context.actor.id))
    .selectAll('roomBookings');
  const { items, nextCursor } = await newestFirst(attended, 'bookingId', page);
  return { items: await describeBookings(context, items), nextCursor };
}

export async function readBooking(context, id) {
  return describeBooking(context, await readAttended(context, id));
}

export async function exportBooking(context, id) {
  const booking = await readBooking(context, id);
  requireHeld(context, booking);
  const location = `${booking.room.name} (floor ${booking.room.floor})`;
  return calendarFile('room-booking', { ...booking, location }, context.now);
}

export async function listAppointments(context) {
  const bookings = await heldBookings(context)
    .$call(attendedBy(context.actor.id))
    .innerJoin('rooms', 'rooms.id', 'roomId')
    .select(['roomBookings.id', 'title', 'start', 'end', 'name as detail'])
    .execute();
  return bookings.map((booking) => ({ ...booking, module: 'rooms', link: linkTo(booking) }));
}
