import { brokenRule } from '@companion/rules/rooms/times';
import { newId } from '../../infra/ids.js';
import { toPeople } from '../../infra/live/audience.js';
import { conflict } from '../../infra/refusal.js';
import { refuseIfBroken, requireOpenRoom } from './checks.js';
import { roomCommand } from './command.js';
import { dropWatches } from './freed.js';
import { isFree } from './quarters.js';

export async function listWatches({ db, actor, now }) {
  const items = await db
    .selectFrom('roomWatches')
    .innerJoin('rooms', 'rooms.id', 'roomId')
    .select(['roomWatches.id', 'roomId', 'start', 'end', 'name as roomName'])
    .where('employeeId', '=', actor.id)
    .where('end', '>', now)
    .orderBy('start')
    .execute();
  return { items };
}

/** Asks for an alert when a taken slot frees. It holds nothing, and asking twice is asking once. */
export function watchSlot(context, slot) {
  return roomCommand(context, async (tx) => {
    refuseIfBroken(brokenRule(slot, tx.now, tx.today));
    const room = await requireOpenRoom(tx, slot.roomId);
    if (await isFree(tx, slot))
      throw conflict('slot_free', 'This slot is free, so you can book it');

    const watch = await tx.db
      .insertInto('roomWatches')
      .values({ ...slot, id: newId(), employeeId: tx.actor.id })
      .onConflict((clash) =>
        clash.columns(['employeeId', 'roomId', 'start', 'end']).doUpdateSet({ end: slot.end }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    tx.publish(toPeople([tx.actor.id]), 'watch.changed', {});
    return { ...watch, roomName: room.name };
  });
}

export function stopWatching(context, id) {
  return context.transact((tx) => dropWatches(tx, { id, employeeId: tx.actor.id }));
}

export async function forgetOldWatches({ db, now }) {
  await db.deleteFrom('roomWatches').where('end', '<=', now).execute();
}
