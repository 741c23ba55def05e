import { fetchAllRooms, fetchHeldBookings, fetchUsage } from '../api/roomsAdmin';
import { createQuery, isCatalog } from './createQuery';

const onRoomsChange = { 'catalog.changed': isCatalog('rooms') };
const onAnyChange = { ...onRoomsChange, 'booking.changed': ({ module }) => module === 'rooms' };

export const allRoomsQuery = createQuery({
  name: 'allRooms',
  fetch: fetchAllRooms,
  refetchOn: onRoomsChange,
  keep: 'memory',
});

export const heldBookingsQuery = createQuery({
  name: 'heldRoomBookings',
  fetch: fetchHeldBookings,
  refetchOn: onAnyChange,
  keep: 'memory',
});

export const usageQuery = createQuery({
  name: 'roomUsage',
  fetch: fetchUsage,
  refetchOn: onAnyChange,
  keep: 'memory',
  pauseMs: 10_000,
});
