import { ACTIVE_STATUSES } from '@companion/rules/salon/booking';
import { calendarFile } from '../../infra/exports/calendarFile.js';
import { conflict, notFound } from '../../infra/refusal.js';
import { SERVICE_NAMES } from './alerts.js';

const NOT_BOOKED = {
  cancelled: ['already_cancelled', 'This booking is already cancelled'],
  attended: ['already_marked', 'This visit has already taken place'],
  no_show: ['already_marked', 'This visit is already marked as missed'],
};

/** Bookings with their slot's times, and the names of what they refer to. */
export function visits({ db }) {
  return db
    .selectFrom('serviceBookings as booking')
    .innerJoin('serviceSlots as slot', 'slot.id', 'slotId')
    .leftJoin('treatments', 'treatments.id', 'treatmentId')
    .leftJoin('serviceStaff as staff', (join) =>
      join.on((eb) => eb('staff.id', '=', eb.fn.coalesce('staffId', 'preferredStaffId'))),
    )
    .selectAll('booking')
    .select(['slot.start', 'slot.end', 'treatments.name as treatment', 'staff.name as staff']);
}

export function ownVisits(context, service) {
  return visits(context)
    .where('employeeId', '=', context.actor.id)
    .$if(Boolean(service), (query) => query.where('booking.service', '=', service));
}

async function requireOne(query, id) {
  const visit = await query.where('booking.id', '=', id).executeTakeFirst();
  if (!visit) throw notFound('Booking');
  return visit;
}

export function requireVisit(context, id) {
  return requireOne(visits(context), id);
}

export function requireOwnVisit(context, id) {
  return requireOne(ownVisits(context), id);
}

export function checkStillBooked({ status }) {
  if (status !== 'booked') throw conflict(...NOT_BOOKED[status]);
}

export function isUpcoming({ now }) {
  return (eb) => eb.and([eb('status', '=', 'booked'), eb('slot.end', '>', now)]);
}

/** One's own bookings, latest slot first. `past` is all that is not upcoming, cancelled included. */
export async function listVisits(context, { service, when, cursor, limit }) {
  const upcoming = isUpcoming(context);
  let query = ownVisits(context, service);
  if (when) query = query.where((eb) => (when === 'past' ? eb.not(upcoming(eb)) : upcoming(eb)));
  if (cursor) {
    const last = ownVisits(context)
      .clearSelect()
      .select(['slot.start', 'booking.id'])
      .where('booking.id', '=', cursor);
    query = query.where((eb) => eb(eb.refTuple('slot.start', 'booking.id'), '<', last));
  }
  const rows = await query
    .orderBy('slot.start', 'desc')
    .orderBy('booking.id', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : undefined };
}

export function activeVisitsSince(context, service, instant) {
  return ownVisits(context, service)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('slot.end', '>', instant)
    .orderBy('slot.start')
    .execute();
}

/** The latest visit that took place, or that was not marked either way. */
export async function findLastVisit(context, service) {
  const visit = await ownVisits(context, service)
    .where('status', 'in', ACTIVE_STATUSES)
    .where((eb) => eb.not(isUpcoming(context)(eb)))
    .orderBy('slot.start', 'desc')
    .limit(1)
    .executeTakeFirst();
  return visit ?? null;
}

export function titleOf({ treatment, service }) {
  return treatment ?? SERVICE_NAMES[service];
}

export async function exportVisit(context, id) {
  const visit = await requireOwnVisit(context, id);
  checkStillBooked(visit);
  const title = visit.staff ? `${titleOf(visit)} with ${visit.staff}` : titleOf(visit);
  const event = { ...visit, title, location: SERVICE_NAMES[visit.service] };
  return calendarFile(`${visit.service}-booking`, event, context.now);
}
