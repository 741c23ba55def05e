import { WAITLIST_PLACES, seatsLeft } from '@companion/rules/salon/booking';
import { newId } from '../../infra/ids.js';
import { conflict, notFound } from '../../infra/refusal.js';
import { announceToPeople } from './alerts.js';
import { editDiary } from './diary.js';
import { checkLimits } from './limits.js';
import { endPlaces, placesOf, waitingIn } from './places.js';
import { recountSeats } from './seats.js';
import { requireOpenSlot, requireSlot } from './slots.js';
import { checkWishes } from './wishes.js';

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

export function joinWaitlist(context, input) {
  return editDiary(context, async (tx) => {
    const employeeId = tx.actor.id;
    const slot = await requireOpenSlot(tx, input.slotId);
    await checkLimits(tx, slot, employeeId);
    checkMayWait(slot, await placesOf(tx, employeeId));

    const last = await waitingIn(tx, slot)
      .clearOrderBy()
      .orderBy('turn', 'desc')
      .limit(1)
      .executeTakeFirst();
    const place = {
      ...(await checkWishes(tx, slot, input)),
      status: 'waiting',
      turn: (last?.turn ?? 0) + 1,
      createdAt: tx.now,
    };
    await tx.db
      .insertInto('waitlistPlaces')
      .values({ ...place, id: newId(), slotId: slot.id, employeeId })
      .onConflict((clash) => clash.columns(['employeeId', 'slotId']).doUpdateSet(place))
      .execute();

    await recountSeats(tx, slot);
    announceToPeople(tx, [employeeId], slot);
    return (await placesOf(tx, employeeId)).find(({ slotId }) => slotId === slot.id);
  });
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
