import { after, HOUR } from '@companion/rules/common/durations';

/** A wall-clock time in Berlin on the tests' Wednesday. */
export function at(time) {
  return after(`2027-03-10T${time}Z`, -HOUR);
}

/** `'10:00–11:00'` as `{ start, end }`. */
export function span(times) {
  const [start, end] = times.split('–').map(at);
  return { start, end };
}

export function addRoom({ admin }, name, details) {
  return admin.post('/admin/rooms', { name, floor: '1', capacity: 6, ...details });
}

export function book(person, room, times, details) {
  const when = typeof times === 'string' ? span(times) : times;
  return person.post('/room-bookings', { roomId: room.id, title: 'Sync', ...when, ...details });
}

/** The person's room alerts, oldest first, each as its title and body. */
export async function alertsOf(person) {
  const { items } = await person.get('/notifications');
  return items.map(({ title, body }) => `${title} | ${body}`).reverse();
}
