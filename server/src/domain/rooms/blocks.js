import { after, millis } from '@companion/rules/common/durations';
import { QUARTER } from '@companion/rules/rooms/limits';
import { nextQuarter } from '@companion/rules/rooms/times';
import { newId } from '../../infra/ids.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { announceRooms } from './announce.js';
import { callOff } from './callOff.js';
import { requireOpenRoom } from './checks.js';
import { roomCommand } from './command.js';
import { alertWatchers } from './freed.js';
import { findBlock } from './quarters.js';
import { heldBookings } from './records.js';

/** Whole quarter hours that cover the span. What has already passed cannot be blocked. */
function toQuarters({ start, end }, now) {
  if (end <= start) throw invalid('bad_span', 'The repairs must end after they start');
  if (millis(end) <= now) throw invalid('in_the_past', 'The repairs cannot end in the past');
  const from = Math.max(millis(start), millis(now));
  return { start: after(from, -(from % QUARTER)), end: nextQuarter(end) };
}

/** Closes a room for repairs, for any number of days, and cancels the bookings in the way. */
export function blockRoom(context, input) {
  return roomCommand(context, async (tx) => {
    const block = { ...input, ...toQuarters(input, tx.now), id: newId() };
    await requireOpenRoom(tx, block.roomId);
    if (await findBlock(tx, block)) {
      throw conflict('already_blocked', 'The room is already blocked for part of that time');
    }
    await tx.db.insertInto('roomBlocks').values(block).execute();

    const inTheWay = await heldBookings(tx)
      .select('id')
      .where('roomId', '=', block.roomId)
      .where('start', '<', block.end)
      .where('end', '>', block.start)
      .execute();
    for (const booking of inTheWay) await callOff(tx, booking, 'repairs', block.reason);
    await audit(tx, 'room.blocked', block.roomId, { start: block.start, end: block.end });
    announceRooms(tx);
    return block;
  });
}

export function liftBlock(context, id) {
  return roomCommand(context, async (tx) => {
    const block = await tx.db
      .deleteFrom('roomBlocks')
      .where('id', '=', id)
      .returning('roomId')
      .executeTakeFirst();
    if (!block) throw notFound('Block');
    await alertWatchers(tx, block.roomId);
    await audit(tx, 'room.unblocked', block.roomId);
    announceRooms(tx);
  });
}
