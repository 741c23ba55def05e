import { alertAbout, announceBooking, attendeeIds } from './announce.js';
import { alertWatchers } from './freed.js';
import { releaseQuarters } from './quarters.js';
import { describeBooking, updateBooking } from './records.js';

const EXPLANATIONS = {
  holder: ({ holder }) => `Cancelled by ${holder.name}`,
  admin: ({ cancelReason }) => `Cancelled by an admin: ${cancelReason}`,
  repairs: ({ cancelReason }) => `The room is closed for repairs: ${cancelReason}`,
  room_closed: () => 'The room is no longer in use',
  leaver: ({ holder }) => `${holder.name} has left the company`,
  no_show: () => 'Nobody checked in, so the room was released',
};

export const CANCEL_CAUSES = Object.keys(EXPLANATIONS);

/** Cancels a booking, frees its room, and tells those who were coming and those who were waiting. */
export async function callOff(tx, { id }, cancelCause, cancelReason = null) {
  const row = await updateBooking(tx, id, {
    status: 'cancelled',
    cancelCause,
    cancelReason,
    remindAt: null,
    releaseAt: null,
  });
  await releaseQuarters(tx, row);

  const booking = await describeBooking(tx, row);
  const told = attendeeIds(booking).filter(
    (employeeId) => cancelCause !== 'holder' || employeeId !== booking.employeeId,
  );
  const title = `${cancelCause === 'no_show' ? 'Released' : 'Cancelled'}: ${booking.title}`;
  announceBooking(tx, booking);
  await alertAbout(tx, booking, told, title, EXPLANATIONS[cancelCause](booking));
  await alertWatchers(tx, booking.roomId);
  return booking;
}
