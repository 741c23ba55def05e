import { hasEnded, hasStarted } from '@companion/rules/salon/booking';
import { useEffect } from 'react';
import { useQuery } from '../../hooks/useQuery';
import { ownWeekQuery, serviceWeekQuery, useLiveSeats, withLiveSeats } from '../../stores/salon';

function stillToCome(own, weekStart, now) {
  const bookings = own.bookings.filter(({ start }) => start >= weekStart);
  return {
    ...own,
    bookings,
    upcoming: own.bookings.filter((one) => one.status === 'booked' && !hasEnded(one, now)),
    places: own.places.filter((place) => !hasStarted(place, now)),
  };
}

/** The service's week with live seat counts, and the person's side of it, as two query results. */
export function useServiceWeek(service, weekStart, now) {
  const week = useQuery(serviceWeekQuery, { service });
  const own = useQuery(ownWeekQuery, { service });
  const heard = useLiveSeats();
  const isLastWeek = week.data?.nextWeekOpensAt <= weekStart;
  const current = isLastWeek ? undefined : week.data;

  // People wait on this screen for Monday to begin. A clock that runs early asks again.
  useEffect(() => {
    if (isLastWeek) serviceWeekQuery.invalidate();
  }, [isLastWeek, now]);

  return {
    week: { ...week, data: current && { ...current, items: withLiveSeats(current.items, heard) } },
    own: { ...own, data: own.data && stillToCome(own.data, weekStart, now) },
  };
}
