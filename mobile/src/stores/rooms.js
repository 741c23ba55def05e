import { after, millis } from '@companion/rules/common/durations';
import { QUARTER } from '@companion/rules/rooms/limits';
import { fetchBooking, fetchBookings, fetchRooms, fetchTimeline, fetchWatches } from '../api/rooms';
import { createQuery, isCatalog } from './createQuery';

const onRoomsChange = { 'catalog.changed': isCatalog('rooms') };
// Only the people at a meeting hear this, where everyone hears `booking.changed`.
const onOwnChange = { ...onRoomsChange, 'home.changed': true };

// Bookings are kept as arrays, so that a full day of 200 rooms fits the offline cache.
function pack({ id, roomId, start, end, holder }) {
  const quarters = [start, end].map((instant) => millis(instant) / QUARTER);
  return [id, roomId, ...quarters, holder.id, holder.name, holder.avatarUrl];
}

function unpack([id, roomId, first, last, holderId, name, avatarUrl]) {
  const [start, end] = [first, last].map((quarter) => after(0, quarter * QUARTER));
  return { id, roomId, start, end, holder: { id: holderId, name, avatarUrl } };
}

function withBooking(timeline, event) {
  if (event.module !== 'rooms' || event.date !== timeline.date) return timeline;
  const others = timeline.bookings.filter(([id]) => id !== event.id);
  return { ...timeline, bookings: event.status === 'booked' ? [...others, pack(event)] : others };
}

export const roomsQuery = createQuery({
  name: 'rooms',
  fetch: fetchRooms,
  refetchOn: onRoomsChange,
  patchOn: {
    'favourite.changed': ({ items }, { roomId, favourite }) => ({
      items: items.map((room) => (room.id === roomId ? { ...room, favourite } : room)),
    }),
  },
});

/** Takes `{ date }`, so that yesterday's bookings are never shown as today's. */
export const timelineQuery = createQuery({
  name: 'roomTimeline',
  isLarge: true,
  async fetch(params) {
    const timeline = await fetchTimeline(params);
    return { ...timeline, bookings: timeline.bookings.map(pack) };
  },
  refetchOn: onRoomsChange,
  patchOn: { 'booking.changed': withBooking },
});

export const bookingsQuery = createQuery({
  name: 'roomBookings',
  fetch: fetchBookings,
  refetchOn: onOwnChange,
});

export const bookingQuery = createQuery({
  name: 'roomBooking',
  fetch: fetchBooking,
  refetchOn: onOwnChange,
});

export const watchesQuery = createQuery({
  name: 'roomWatches',
  fetch: fetchWatches,
  refetchOn: { 'watch.changed': true },
});

/** The rooms, favourites first, each with `taken`: its bookings and blocks in order of time. */
export function roomsWithTaken(rooms, { bookings, blocks }) {
  const byId = new Map(rooms.map((room) => [room.id, { ...room, taken: [] }]));
  const taken = [...bookings.map(unpack), ...blocks].sort((a, b) => (a.start < b.start ? -1 : 1));
  for (const item of taken) byId.get(item.roomId)?.taken.push(item);
  return [...byId.values()].sort((a, b) => Number(b.favourite) - Number(a.favourite));
}
