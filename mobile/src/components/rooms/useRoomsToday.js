import { nextQuarter } from '@companion/rules/rooms/times';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { roomsQuery, roomsWithTaken, timelineQuery } from '../../stores/rooms';

/**
 * Like a `useQuery` result, whose data is the `day` that room components take:
 * `{ rooms, today, now, soonest }`, where `soonest` is the first start that can still be booked.
 */
export function useRoomsToday() {
  const now = useNow();
  const date = useOffice().calendar.dateOf(now);
  const list = useQuery(roomsQuery);
  const timeline = useQuery(timelineQuery, { date });
  const rooms = useMemo(
    () => list.data && timeline.data && roomsWithTaken(list.data.items, timeline.data),
    [list.data, timeline.data],
  );

  return {
    // By the time a request arrives, the present instant has passed.
    data: rooms && { rooms, today: timeline.data, now, soonest: nextQuarter(now + 1) },
    error: list.error ?? timeline.error,
    refetch: () => Promise.all([list.refetch(), timeline.refetch()]),
  };
}
