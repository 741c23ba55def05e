import { requireCalendar } from '../office/office.js';
import { listStaff, listTreatments } from './catalog.js';
import { openWeek } from './layout.js';
import { placesOf } from './places.js';
import { slotsWithin } from './slots.js';
import { activeVisitsSince, findLastVisit } from './visits.js';

/** This week's slots and what may be asked for in them. The same for everyone, and names nobody. */
export async function readWeek(context, service) {
  const calendar = await requireCalendar(context);
  const week = calendar.weekOf(context.now);
  const { weeklyCap } = await openWeek(context, service, calendar);
  const [items, treatments, staff] = await Promise.all([
    slotsWithin(context, service, week),
    listTreatments(context, service),
    listStaff(context, service),
  ]);
  return {
    items,
    treatments: treatments.filter(({ active }) => active),
    staff: staff.filter(({ active }) => active),
    weeklyCap,
    nextWeekOpensAt: week.end,
  };
}

/** The caller's side of the week. Places in both services come, since they share one limit. */
export async function readOwnWeek(context, service) {
  const week = (await requireCalendar(context)).weekOf(context.now);
  const [bookings, places, lastVisit] = await Promise.all([
    activeVisitsSince(context, service, week.start),
    placesOf(context, context.actor.id),
    findLastVisit(context, service),
  ]);
  return { bookings, places, lastVisit };
}
