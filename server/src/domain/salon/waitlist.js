import { WAITLIST_PLACES, seatsLeft } from '@companion/rules/salon/booking';
import { forAll, insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { Refusal, conflict, notFound, orRefusal } from '../../infra/refusal.js';
import { openAdmission } from './admission.js';
import { announceToPeople } from './alerts.js';
import { editDiary } from './diary.js';
import { endPlaces, placesOf } from './places.js';
import { recountSeats } from './seats.js';
import { requireSlot } from './slots.js';
import { checkWishes } from './wishes.js';

const RENEWED_ON_REJOINING = [
  'status',
  'turn',
  'treatmentId',
  'preferredStaffId',
  'note',
  'createdAt',
];

function checkMayWait(slot, places) {
  if (seatsLeft(slot) > 0) throw conflict('seat_free', 'A seat is free, so you can book it now');
  if (places.some(({ slotId }) => slotId === slot.id)) {
    throw conflict('already_waiting', 'You are already on this waitlist');
  }
  if (places.length >= WAITLIST_PLACES) {
    const message = `You can be on up to ${WAITLIST_PLACES} waitlists. Leave one to join this one.`;
    throw conflict('too_many_places', message);
  }
}

async function readLastTurns({ db }, slots) {
  const slotIds = slots.map(({ id }) => id);
  const rows = await forAll(slotIds, (ids) =>
    db
      .selectFrom('waitlistPlaces')
      .select((eb) => ['slotId', eb.fn.max('turn').as('turn')])
      .where('slotId', 'in', ids)
      .groupBy('slotId'),
  );
  return new Map(rows.map(({ slotId, turn }) => [slotId, turn]));
}

function savePlaces({ db }, places) {
  const given = (eb) =>
    Object.fromEntries(RENEWED_ON_REJOINING.map((name) => [name, eb.ref(`excluded.${name}`)]));
  return insertAll(db, 'waitlistPlaces', places, (query) =>
    query.onConflict((clash) => clash.columns(['employeeId', 'slotId']).doUpdateSet(given)),
  );
}

/** Answers each `{ actor, input }` in order, with its place or its refusal. */
export async function joinWaitlists(tx, requests) {
  const { slots, employeeIds, treatments, admit } = await openAdmission(tx, requests);
  const earlier = await placesOf(tx, ...employeeIds);
  const lastTurns = await readLastTurns(tx, slots);
  const added = [];
  const heldBy = (id, places) => places.filter(({ employeeId }) => employeeId === id);

  function join({ actor, input }) {
    const { slot } = admit({ actor, input });
    checkMayWait(slot, heldBy(actor.id, [...earlier, ...added]));
    const place = {
      ...checkWishes(treatments, slot, input),
      id: newId(),
      slotId: slot.id,
      employeeId: actor.id,
      status: 'waiting',
      turn: (lastTurns.get(slot.id) ?? 0) + 1,
      createdAt: tx.now,
    };
    added.push(place);
    lastTurns.set(slot.id, place.turn);
    return place;
  }

  const outcomes = requests.map((request) => orRefusal(() => join(request)));
  await savePlaces(tx, added);
  for (const slot of slots) {
    const joiners = added.filter(({ slotId }) => slotId === slot.id).map((one) => one.employeeId);
    if (joiners.length === 0) continue;
    await recountSeats(tx, slot);
    announceToPeople(tx, joiners, slot);
  }
  const saved = await placesOf(tx, ...employeeIds);
  return outcomes.map((outcome) =>
    outcome instanceof Refusal
      ? outcome
      : heldBy(outcome.employeeId, saved).find(({ slotId }) => slotId === outcome.slotId),
  );
}

export async function giveUpPlace(tx, { slotId, employeeId }) {
  const slot = await requireSlot(tx, slotId);
  await endPlaces(tx, slot, 'left', employeeId);
  await recountSeats(tx, slot);
}

export function leaveWaitlist(context, id) {
  return editDiary(context, async (tx) => {
    const place = await tx.db
      .selectFrom('waitlistPlaces')
      .selectAll()
      .where((eb) => eb.and({ id, employeeId: tx.actor.id }))
      .executeTakeFirst();
    if (!place) throw notFound('Waitlist place');
    if (place.status === 'seated') {
      throw conflict('already_seated', 'You already have this seat. Cancel the booking instead.');
    }
    if (place.status === 'waiting') await giveUpPlace(tx, place);
  });
}
