import { DESK_ROLES } from '@companion/rules/salon/booking';
import { toPeople, toRoles, toStaff } from '../../infra/live/audience.js';
import { notify } from '../notifications/notify.js';

export const SERVICE_NAMES = { salon: 'Salon', relaxation: 'Relaxation' };

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

/** "Wed 10 Mar at 14:00". Alerts are read days later, so they never say "today". */
export function describeTime(calendar, instant) {
  const day = DAY_FORMAT.format(new Date(calendar.dateOf(instant))).replace(',', '');
  return `${day} at ${calendar.timeOf(instant)}`;
}

/** Alerts people about a slot or a booking. The body starts with its service and time. */
export function tell(tx, employeeIds, { service, start }, { detail, tab = 'upcoming', ...alert }) {
  return notify(tx, employeeIds, {
    module: 'salon',
    body: `${SERVICE_NAMES[service]}, ${describeTime(tx.calendar, start)}. ${detail}`,
    link: `/${service}?tab=${tab}`,
    ...alert,
  });
}

/** Makes these people's own lists, and the desk's, fetch again. */
export function announceToPeople(tx, employeeIds, { service }, details) {
  const audience = { ...toPeople(employeeIds), ...toRoles(...DESK_ROLES) };
  tx.publish(audience, 'booking.changed', { module: 'salon', service, ...details });
}

export function announceBooking(tx, booking) {
  const { id, slotId, status, employeeId } = booking;
  announceToPeople(tx, [employeeId], booking, { id, slotId, status });
  tx.publish(toPeople([employeeId]), 'home.changed', {});
}

export function announceCatalog(tx) {
  tx.publish(toStaff, 'catalog.changed', { catalog: 'salon' });
}
