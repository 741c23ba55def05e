import { create } from 'zustand';
import { fetchOwnWeek, fetchPastVisits, fetchServiceWeek } from '../api/salon';
import { onLive } from '../live/connection';
import { whileSignedIn } from './account';
import { createQuery, isCatalog } from './createQuery';

export const onSetUpChange = { 'catalog.changed': isCatalog('salon') };

// Seat counts go to everyone; any other salon event goes only to those whose bookings it touches.
const onOwnChange = {
  ...onSetUpChange,
  'booking.changed': ({ module, slots }) => module === 'salon' && !slots,
};

export const serviceWeekQuery = createQuery({
  name: 'serviceWeek',
  fetch: fetchServiceWeek,
  refetchOn: onSetUpChange,
});

export const ownWeekQuery = createQuery({
  name: 'ownServiceWeek',
  fetch: fetchOwnWeek,
  refetchOn: onOwnChange,
});

export const pastVisitsQuery = createQuery({
  name: 'pastVisits',
  fetch: fetchPastVisits,
  refetchOn: onOwnChange,
});

/**
 * The newest counts heard for each slot. They are kept beside the query, because patching it
 * refetches whenever an event overtakes an answer, which in a rush is every time.
 */
export const useLiveSeats = create(() => ({}));

export function withLiveSeats(slots, heard) {
  return slots.map((slot) =>
    heard[slot.id]?.revision > slot.revision ? { ...slot, ...heard[slot.id] } : slot,
  );
}

onLive('booking.changed', ({ module, slots }) => {
  if (module !== 'salon' || !slots) return;
  const newest = withLiveSeats(slots, useLiveSeats.getState());
  useLiveSeats.setState(Object.fromEntries(newest.map((seats) => [seats.id, seats])));
});
whileSignedIn(() => () => useLiveSeats.setState({}, true));
