import { MINUTE, after } from '@companion/rules/common/durations';

/** An instant by the wall clock of the default office, Berlin, in March 2027. The 10th is today. */
export function at(time, day = 10) {
  return new Date(`2027-03-${String(day).padStart(2, '0')}T${time}:00+01:00`).toISOString();
}

export function addSlot({ admin }, start, details) {
  const slot = { service: 'salon', start, end: after(start, 30 * MINUTE), capacity: 1, ...details };
  return admin.post('/admin/service-slots', slot);
}

export function addStaff({ admin }, name, details) {
  return admin.post('/admin/services/salon/staff', { name, ...details });
}

export function addTreatment({ admin }, name, service = 'salon') {
  return admin.post(`/admin/services/${service}/treatments`, { name });
}

/** The same hours on each of the seven days. */
export function dailyTemplate(opensAt, closesAt, details) {
  const days = Array(7).fill({ isOpen: true, opensAt, closesAt });
  return { days, breaks: [], slotMinutes: 60, capacity: 1, ...details };
}

export function saveTemplate({ admin }, template) {
  return admin.put('/admin/services/salon/template', template);
}

export function book(person, slot, details) {
  return person.post('/service-bookings', { slotId: slot.id, ...details });
}

export function cancel(person, booking) {
  return person.delete(`/service-bookings/${booking.id}`);
}

export function move(person, booking, slot, details) {
  return person.patch(`/service-bookings/${booking.id}`, { slotId: slot.id, ...details });
}

export function wait(person, slot, details) {
  return person.post('/waitlist-places', { slotId: slot.id, ...details });
}

export function mark(person, booking, status, details) {
  return person.put(`/front-desk/bookings/${booking.id}/outcome`, { status, ...details });
}

export function walkIn(desk, person, slot) {
  return desk.post('/front-desk/bookings', { slotId: slot.id, employeeId: person.id });
}

export async function slotsSeenBy(person, service = 'salon') {
  return (await person.get(`/service-slots?service=${service}`)).items;
}

export async function slotNow(person, { id, service }) {
  return (await slotsSeenBy(person, service)).find((slot) => slot.id === id);
}

export function ownWeek(person, service = 'salon') {
  return person.get(`/me/service-week?service=${service}`);
}

export async function alertsOf(person) {
  return (await person.get('/notifications')).items;
}

/** The status and code of a call's refusal, as in `409 slot_full`, or `accepted`. */
export function answerTo(call) {
  return call.then(
    () => 'accepted',
    ({ status, code }) => `${status} ${code}`,
  );
}
