import { announceToPeople } from './alerts.js';

export function waitingIn({ db }, slot) {
  return db
    .selectFrom('waitlistPlaces')
    .selectAll('waitlistPlaces')
    .where('slotId', '=', slot.id)
    .where('status', '=', 'waiting')
    .orderBy('turn');
}

export async function peopleWaitingIn(tx, slot) {
  const places = await waitingIn(tx, slot).clearSelect().select('employeeId').execute();
  return places.map(({ employeeId }) => employeeId);
}

/**
 * Ends one person's place in a slot's waitlist, or everyone's, and returns who had one.
 * The row stays, as `seated`, `left` or `closed`, since it is the record of demand.
 */
export async function endPlaces(tx, slot, status, employeeId) {
  const waiting = await peopleWaitingIn(tx, slot);
  const first = employeeId ? waiting.indexOf(employeeId) : 0;
  if (first === -1 || waiting.length === 0) return [];

  await tx.db
    .updateTable('waitlistPlaces')
    .set({ status })
    .where((eb) => eb.and({ slotId: slot.id, status: 'waiting', employeeId }))
    .execute();
  // Everyone behind moves up.
  announceToPeople(tx, waiting.slice(first), slot);
  return employeeId ? [employeeId] : waiting;
}

/** These people's places in slots that have not started, soonest first, each with its position. */
export function placesOf({ db, now }, ...employeeIds) {
  return db
    .selectFrom('waitlistPlaces as place')
    .innerJoin('serviceSlots as slot', 'slot.id', 'place.slotId')
    .leftJoin('treatments', 'treatments.id', 'treatmentId')
    .selectAll('place')
    .select(['slot.service', 'slot.start', 'slot.end', 'treatments.name as treatment'])
    .select((eb) =>
      eb
        .selectFrom('waitlistPlaces as ahead')
        .select(eb.fn.countAll().as('count'))
        .whereRef('ahead.slotId', '=', 'place.slotId')
        .where('ahead.status', '=', 'waiting')
        .whereRef('ahead.turn', '<=', 'place.turn')
        .as('position'),
    )
    .where('place.employeeId', 'in', employeeIds)
    .where('place.status', '=', 'waiting')
    .where('slot.start', '>', now)
    .orderBy('slot.start')
    .execute();
}
