import { quartersOf } from '@companion/rules/rooms/times';
import { conflict } from '../../infra/refusal.js';

export function findBlock({ db }, { roomId, start, end }) {
  return db
    .selectFrom('roomBlocks')
    .select('id')
    .where('roomId', '=', roomId)
    .where('start', '<', end)
    .where('end', '>', start)
    .executeTakeFirst();
}

function within({ roomId, start, end }) {
  return (eb) =>
    eb.and([eb('start', '>=', start), eb('start', '<', end), eb('roomId', '=', roomId)]);
}

export async function isFree(context, slot) {
  const query = context.db.selectFrom('roomQuarters').select('start').where(within(slot));
  return !(await query.executeTakeFirst()) && !(await findBlock(context, slot));
}

export function quarterRowsOf(booking, calendar) {
  return quartersOf(booking).map((start) => ({
    start,
    roomId: booking.roomId,
    bookingId: booking.id,
    hour: Number(calendar.timeOf(start).slice(0, 2)),
  }));
}

/** Takes the booking's quarter hours, or refuses, which rolls the whole command back. */
export async function claimQuarters(tx, booking) {
  if (await findBlock(tx, booking)) {
    throw conflict('room_blocked', 'This room is closed for repairs at that time');
  }
  const quarters = quarterRowsOf(booking, tx.calendar);
  const claimed = await tx.db
    .insertInto('roomQuarters')
    .values(quarters)
    .onConflict((clash) => clash.doNothing())
    .returning('start')
    .execute();
  if (claimed.length < quarters.length) throw conflict('slot_taken', 'This slot is taken');
}

export async function releaseQuarters({ db }, booking) {
  await db
    .deleteFrom('roomQuarters')
    .where(within(booking))
    .where('bookingId', '=', booking.id)
    .execute();
}
