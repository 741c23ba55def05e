import { toPeople, toStaff } from '../../infra/live/audience.js';
import { notify } from '../notifications/notify.js';

// These take a described booking.

export function idsOf(people) {
  return people.map(({ id }) => id);
}

export function attendeeIds({ employeeId, invitees }) {
  return [employeeId, ...idsOf(invitees)];
}

export function linkTo({ id }) {
  return `/rooms/bookings/${id}`;
}

export function whereAndWhen({ calendar }, { room, start, end }) {
  return `${room.name}, ${calendar.timeOf(start)}–${calendar.timeOf(end)}`;
}

/** Moves the booking on everyone's timeline, without its title. */
export function announceBooking(tx, booking, formerInviteeIds = []) {
  const { id, roomId, start, end, status, holder } = booking;
  tx.publish(toStaff, 'booking.changed', {
    module: 'rooms',
    date: tx.calendar.dateOf(start),
    holder: { id: holder.id, name: holder.name, avatarUrl: holder.avatarUrl },
    id,
    roomId,
    start,
    end,
    status,
  });
  tx.publish(toPeople([...attendeeIds(booking), ...formerInviteeIds]), 'home.changed', {});
}

export function announceRooms(tx) {
  tx.publish(toStaff, 'catalog.changed', { catalog: 'rooms' });
}

export function alertAbout(tx, booking, employeeIds, title, detail) {
  return notify(tx, employeeIds, {
    module: 'rooms',
    title,
    body: [whereAndWhen(tx, booking), detail].filter(Boolean).join('. '),
    link: linkTo(booking),
    subjectId: booking.id,
  });
}
