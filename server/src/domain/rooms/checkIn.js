import { checkInOpensAt, isCheckInOpen } from '@companion/rules/rooms/times';
import { conflict } from '../../infra/refusal.js';
import { announceBooking } from './announce.js';
import { requireHeld } from './checks.js';
import { roomCommand } from './command.js';
import { describeBooking, readAttended, updateBooking } from './records.js';

/** The holder or any invitee may check in, and the first time stands. */
export function checkIn(context, id) {
  return roomCommand(context, async (tx) => {
    const row = await readAttended(tx, id);
    requireHeld(tx, row);
    if (!isCheckInOpen(row, tx.now)) {
      const time = tx.calendar.timeOf(checkInOpensAt(row));
      throw conflict('check_in_not_open', `Check-in opens at ${time}`);
    }
    const changes = { checkedInAt: row.checkedInAt ?? tx.now, releaseAt: null };
    const booking = await describeBooking(tx, await updateBooking(tx, id, changes));
    announceBooking(tx, booking);
    return booking;
  });
}
