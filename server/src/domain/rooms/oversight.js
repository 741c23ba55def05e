import { notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { callOff } from './callOff.js';
import { requireHeld } from './checks.js';
import { roomCommand } from './command.js';
import { describeBookings, heldBookings } from './records.js';

/** The bookings that have not ended, as an admin may see them: a head count and no title. */
export async function listHeldBookings(context, { roomId }) {
  const rows = await heldBookings(context)
    .selectAll()
    .$if(Boolean(roomId), (query) => query.where('roomId', '=', roomId))
    .orderBy('start')
    .orderBy('id')
    .execute();
  const items = (await describeBookings(context, rows)).map(
    ({ id, room, start, end, holder, invitees }) => ({
      id,
      roomId: room.id,
      roomName: room.name,
      start,
      end,
      holder,
      inviteeCount: invitees.length,
    }),
  );
  return { items };
}

export function cancelAsAdmin(context, id, { reason }) {
  return roomCommand(context, async (tx) => {
    const booking = await tx.db
      .selectFrom('roomBookings')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!booking) throw notFound('Booking');
    requireHeld(tx, booking);
    await callOff(tx, booking, 'admin', reason);
    await audit(tx, 'roomBooking.cancelled', id, { roomId: booking.roomId });
  });
}
