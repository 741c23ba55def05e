import { nextQuarter } from '@companion/rules/rooms/times';
import { toPeople } from '../../infra/live/audience.js';
import { notify } from '../notifications/notify.js';
import { whereAndWhen } from './announce.js';
import { isFree } from './quarters.js';
import { readRoom } from './records.js';

export async function dropWatches(tx, matching) {
  const dropped = await tx.db
    .deleteFrom('roomWatches')
    .where((eb) => eb.and(matching))
    .returning('employeeId')
    .execute();
  if (dropped.length === 0) return;
  tx.publish(toPeople(dropped.map(({ employeeId }) => employeeId)), 'watch.changed', {});
}

/** Tells, once, each person whose watched slot is now free for all that is left of it. */
export async function alertWatchers(tx, roomId) {
  const soonest = nextQuarter(tx.now);
  const watches = await tx.db
    .selectFrom('roomWatches')
    .selectAll()
    .where('roomId', '=', roomId)
    .where('end', '>', soonest)
    .execute();

  for (const { id, employeeId, ...watched } of watches) {
    const slot = { ...watched, start: watched.start > soonest ? watched.start : soonest };
    if (!(await isFree(tx, slot))) continue;
    const room = await readRoom(tx, roomId);
    await dropWatches(tx, { id });
    await notify(tx, [employeeId], {
      module: 'rooms',
      title: `${room.name} is free`,
      body: `${whereAndWhen(tx, { room, ...slot })}. It is not held for you.`,
      link: `/rooms/${roomId}?${new URLSearchParams({ start: slot.start, end: slot.end })}`,
    });
  }
}

/** A slot also frees with no change to any booking, once its taken part lies in the past. */
export async function alertWatchersOfRest(tx) {
  const soonest = nextQuarter(tx.now);
  const rooms = await tx.db
    .selectFrom('roomWatches')
    .select('roomId')
    .distinct()
    .where('start', '<', soonest)
    .where('end', '>', soonest)
    .execute();
  for (const { roomId } of rooms) await alertWatchers(tx, roomId);
}
