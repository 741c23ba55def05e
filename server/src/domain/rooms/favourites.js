import { toPeople } from '../../infra/live/audience.js';
import { readRoom } from './records.js';

export function setFavourite(context, roomId, favourite) {
  return context.transact(async (tx) => {
    await readRoom(tx, roomId);
    const pair = { employeeId: tx.actor.id, roomId };
    const write = favourite
      ? tx.db
          .insertInto('roomFavourites')
          .values(pair)
          .onConflict((clash) => clash.doNothing())
      : tx.db.deleteFrom('roomFavourites').where((eb) => eb.and(pair));
    await write.execute();
    tx.publish(toPeople([tx.actor.id]), 'favourite.changed', { roomId, favourite });
  });
}
