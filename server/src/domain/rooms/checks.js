import { after, millis } from '@companion/rules/common/durations';
import { GRACE } from '@companion/rules/rooms/limits';
import { checkInOpensAt, stageOf } from '@companion/rules/rooms/times';
import { conflict, forbidden, invalid } from '../../infra/refusal.js';
import { readAttended, readRoom } from './records.js';

const OVER = {
  ended: 'This booking has ended',
  cancelled: 'This booking was cancelled',
  released: 'This booking was released because nobody checked in',
};

/** Takes the answer of `brokenRule` or `brokenEndRule`. */
export function refuseIfBroken(rule) {
  if (rule) throw invalid(rule.code, rule.message, { field: rule.field });
}

export async function requireOpenRoom(tx, id) {
  const room = await readRoom(tx, id);
  if (!room.active) throw conflict('room_closed', 'This room is no longer in use');
  return room;
}

/** Refuses a booking that is over, and otherwise says whether it has started. */
export function requireHeld({ now }, booking) {
  const stage = stageOf(booking, now);
  if (OVER[stage]) throw conflict(`booking_${stage}`, OVER[stage]);
  return { hasStarted: stage === 'running' };
}

export async function readOwn(tx, id) {
  const booking = await readAttended(tx, id);
  if (booking.employeeId === tx.actor.id) return booking;
  throw forbidden('not_holder', 'Only the person who booked the room can change the booking');
}

/** When the room is released without a check-in. A deadline that has passed is never set. */
export function releaseTimeOf({ now }, room, { start, end, checkedInAt }) {
  const deadline = after(start, GRACE);
  const applies = room.releasesNoShows && !checkedInAt && deadline < end;
  return applies && millis(deadline) > millis(now) ? deadline : null;
}

/** Someone who books for the next few minutes needs no reminder. */
export function reminderTimeOf({ now }, booking) {
  const time = checkInOpensAt(booking);
  return millis(time) > millis(now) ? time : null;
}
