import { hasLapsed, stageOf } from '@companion/rules/rooms/times';
import { forAll } from '../../infra/db/bulk.js';
import { notFound } from '../../infra/refusal.js';
import { findEntries } from '../people/directory.js';

const NAME_ORDER = new Intl.Collator('en', { numeric: true });

export function byName(one, other) {
  return NAME_ORDER.compare(one.name, other.name);
}

export async function readRoom({ db }, id) {
  const room = await db.selectFrom('rooms').selectAll().where('id', '=', id).executeTakeFirst();
  if (!room) throw notFound('Room');
  return room;
}

/** A query for the bookings that keep their room, or did until they ended. */
export function standingBookings({ db, now }) {
  return db
    .selectFrom('roomBookings')
    .where('status', '=', 'booked')
    .where((eb) => eb.or([eb('releaseAt', 'is', null), eb('releaseAt', '>', now)]));
}

/** The same, without those that have ended. */
export function heldBookings(context) {
  return standingBookings(context).where('end', '>', context.now);
}

export function attendedBy(employeeId) {
  return (query) =>
    query
      .innerJoin('roomAttendees', 'bookingId', 'roomBookings.id')
      .where('roomAttendees.employeeId', '=', employeeId);
}

/** A booking that the caller holds or is invited to. */
export async function readAttended({ db, actor }, id) {
  const booking = await db
    .selectFrom('roomBookings')
    .$call(attendedBy(actor.id))
    .selectAll('roomBookings')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!booking) throw notFound('Booking');
  return booking;
}

export async function updateBooking({ db }, id, changes) {
  return db
    .updateTable('roomBookings')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Adds each booking's room, people and stage. */
export async function describeBookings(context, bookings) {
  const { db, now } = context;
  const valuesOf = (key) => [...new Set(bookings.map((booking) => booking[key]))];
  const rooms = await forAll(valuesOf('roomId'), (chunk) =>
    db.selectFrom('rooms').selectAll().where('id', 'in', chunk),
  );
  const attendees = await forAll(valuesOf('id'), (chunk) =>
    db.selectFrom('roomAttendees').selectAll().where('bookingId', 'in', chunk),
  );
  const people = await findEntries(context, [
    ...valuesOf('employeeId'),
    ...attendees.map(({ employeeId }) => employeeId),
  ]);
  const invited = new Map(bookings.map(({ id }) => [id, []]));
  for (const { bookingId, employeeId } of attendees) {
    if (people.has(employeeId)) invited.get(bookingId).push(people.get(employeeId));
  }

  return bookings.map((booking) => ({
    ...booking,
    ...(hasLapsed(booking, now) && { status: 'cancelled', cancelCause: 'no_show' }),
    stage: stageOf(booking, now),
    room: rooms.find(({ id }) => id === booking.roomId),
    holder: people.get(booking.employeeId) ?? { id: booking.employeeId, name: '', avatarUrl: null },
    invitees: invited
      .get(booking.id)
      .filter(({ id }) => id !== booking.employeeId)
      .sort(byName),
  }));
}

export async function describeBooking(context, booking) {
  return (await describeBookings(context, [booking]))[0];
}
