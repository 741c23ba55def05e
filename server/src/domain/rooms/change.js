import { millis } from '@companion/rules/common/durations';
import { brokenEndRule, brokenRule, earliestEnd } from '@companion/rules/rooms/times';
import { conflict } from '../../infra/refusal.js';
import { alertAbout, announceBooking, idsOf, whereAndWhen } from './announce.js';
import { callOff } from './callOff.js';
import {
  readOwn,
  refuseIfBroken,
  releaseTimeOf,
  reminderTimeOf,
  requireHeld,
  requireOpenRoom,
} from './checks.js';
import { roomCommand } from './command.js';
import { alertWatchers } from './freed.js';
import { addAttendees, alertInvited, alertUninvited, removeAttendees } from './invitations.js';
import { claimQuarters, releaseQuarters } from './quarters.js';
import { describeBooking, updateBooking } from './records.js';

function alreadyStarted(message) {
  return conflict('booking_started', `This booking has started. ${message}`);
}

function compareInvitees(before, inviteeIds) {
  const current = idsOf(before.invitees);
  const wanted = (inviteeIds ?? current).filter((id) => id !== before.employeeId);
  return {
    added: wanted.filter((id) => !current.includes(id)),
    kept: current.filter((id) => wanted.includes(id)),
    removed: current.filter((id) => !wanted.includes(id)),
  };
}

/** Swaps the old quarter hours for the new, and returns the columns that follow from the time. */
async function reschedule(tx, before, wanted, isMoved) {
  refuseIfBroken((isMoved ? brokenRule : brokenEndRule)(wanted, tx.now, tx.today));
  const room = await requireOpenRoom(tx, wanted.roomId);
  await releaseQuarters(tx, before);
  await claimQuarters(tx, wanted);
  await alertWatchers(tx, before.roomId);

  const checkedInAt = isMoved ? null : before.checkedInAt;
  // A meeting that began without a deadline does not gain one by being extended.
  const isSpared = !before.releaseAt && millis(before.start) <= tx.now;
  return {
    checkedInAt,
    releaseAt: isSpared ? null : releaseTimeOf(tx, room, { ...wanted, checkedInAt }),
    remindAt: wanted.start === before.start ? before.remindAt : reminderTimeOf(tx, wanted),
  };
}

async function applyChanges(tx, row, { inviteeIds, ...changes }) {
  const { hasStarted } = requireHeld(tx, row);
  const before = await describeBooking(tx, row);
  const wanted = { ...row, ...changes };
  const { added, kept, removed } = compareInvitees(before, inviteeIds);
  const isMoved = wanted.roomId !== row.roomId || wanted.start !== row.start;
  const isRescheduled = isMoved || wanted.end !== row.end;
  if (hasStarted && (isMoved || added.length + removed.length > 0)) {
    throw alreadyStarted('Only its end and title can change.');
  }

  const derived = isRescheduled ? await reschedule(tx, row, wanted, isMoved) : {};
  await addAttendees(tx, row.id, added);
  await removeAttendees(tx, row.id, removed);
  const saved = await updateBooking(tx, row.id, { title: row.title, ...changes, ...derived });

  const booking = await describeBooking(tx, saved);
  announceBooking(tx, booking, removed);
  await alertInvited(tx, booking, added);
  await alertUninvited(tx, before, removed);
  if (isRescheduled || wanted.title !== row.title) {
    const formerly = isRescheduled ? whereAndWhen(tx, before) : `called “${row.title}”`;
    await alertAbout(tx, booking, kept, `Changed: ${booking.title}`, `It was ${formerly}`);
  }
  return booking;
}

/** Changes any of room, times, title and invitees at once. A refusal leaves the original. */
export function changeBooking(context, id, changes) {
  return roomCommand(context, async (tx) => applyChanges(tx, await readOwn(tx, id), changes));
}

export function endBookingNow(context, id) {
  return roomCommand(context, async (tx) => {
    const row = await readOwn(tx, id);
    if (!requireHeld(tx, row).hasStarted) {
      throw conflict('booking_not_started', 'This booking has not started. Cancel it instead.');
    }
    return applyChanges(tx, row, { end: earliestEnd(row, tx.now) });
  });
}

export function cancelBooking(context, id) {
  return roomCommand(context, async (tx) => {
    const row = await readOwn(tx, id);
    if (row.status === 'cancelled') return describeBooking(tx, row);
    if (requireHeld(tx, row).hasStarted) throw alreadyStarted('End it instead.');
    return callOff(tx, row, 'holder');
  });
}
