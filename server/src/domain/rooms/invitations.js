import { insertAll } from '../../infra/db/bulk.js';
import { conflict } from '../../infra/refusal.js';
import { notify, withdrawNotifications } from '../notifications/notify.js';
import { requireColleagues } from '../people/directory.js';
import { alertAbout, announceBooking, whereAndWhen } from './announce.js';
import { requireHeld } from './checks.js';
import { roomCommand } from './command.js';
import { describeBooking, readAttended } from './records.js';

export async function addAttendees(tx, bookingId, employeeIds) {
  await requireColleagues(tx, employeeIds);
  const rows = [...new Set(employeeIds)].map((employeeId) => ({ employeeId, bookingId }));
  await insertAll(tx.db, 'roomAttendees', rows);
}

/** They can no longer read the booking, so its alerts leave their inboxes too. */
export async function removeAttendees(tx, bookingId, employeeIds) {
  if (employeeIds.length === 0) return;
  await tx.db
    .deleteFrom('roomAttendees')
    .where('bookingId', '=', bookingId)
    .where('employeeId', 'in', employeeIds)
    .execute();
  await withdrawNotifications(tx, bookingId, employeeIds);
}

export function alertInvited(tx, booking, employeeIds) {
  const title = `${booking.holder.name} invited you: ${booking.title}`;
  return alertAbout(tx, booking, employeeIds, title);
}

export function alertUninvited(tx, booking, employeeIds) {
  return notify(tx, employeeIds, {
    module: 'rooms',
    title: `${booking.holder.name} took you off a meeting`,
    body: whereAndWhen(tx, booking),
  });
}

export async function dropInvitee(tx, row, employeeId) {
  await removeAttendees(tx, row.id, [employeeId]);
  const booking = await describeBooking(tx, row);
  announceBooking(tx, booking, [employeeId]);
  return booking;
}

export function declineInvitation(context, id) {
  return roomCommand(context, async (tx) => {
    const row = await readAttended(tx, id);
    if (row.employeeId === tx.actor.id) {
      throw conflict('own_booking', 'This is your own booking. Cancel it instead.');
    }
    requireHeld(tx, row);
    const booking = await dropInvitee(tx, row, tx.actor.id);
    await alertAbout(tx, booking, [row.employeeId], `${tx.actor.name} can’t come: ${row.title}`);
  });
}
