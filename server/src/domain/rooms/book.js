import { brokenRule, nextQuarter } from '@companion/rules/rooms/times';
import { newId } from '../../infra/ids.js';
import { announceBooking, idsOf } from './announce.js';
import { refuseIfBroken, releaseTimeOf, reminderTimeOf, requireOpenRoom } from './checks.js';
import { roomCommand } from './command.js';
import { addAttendees, alertInvited } from './invitations.js';
import { claimQuarters } from './quarters.js';
import { describeBooking } from './records.js';

export function bookRoom(context, { inviteeIds = [], atDoor, ...input }) {
  return roomCommand(context, async (tx) => {
    refuseIfBroken(brokenRule(input, tx.now, tx.today));
    const room = await requireOpenRoom(tx, input.roomId);
    const checkedInAt = atDoor && input.start === nextQuarter(tx.now) ? tx.now : null;

    const row = await tx.db
      .insertInto('roomBookings')
      .values({
        ...input,
        id: newId(),
        employeeId: tx.actor.id,
        status: 'booked',
        checkedInAt,
        remindAt: reminderTimeOf(tx, input),
        releaseAt: releaseTimeOf(tx, room, { ...input, checkedInAt }),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await claimQuarters(tx, row);
    await addAttendees(tx, row.id, [tx.actor.id, ...inviteeIds]);

    const booking = await describeBooking(tx, row);
    announceBooking(tx, booking);
    await alertInvited(tx, booking, idsOf(booking.invitees));
    return booking;
  });
}
