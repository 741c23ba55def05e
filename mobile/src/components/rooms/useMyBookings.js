import { millis, overlaps } from '@companion/rules/common/durations';
import { isHeld } from '@companion/rules/rooms/times';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { bookingsQuery } from '../../stores/rooms';

/** One's bookings and invitations: the `query`, those still `held`, soonest first, and the `past`. */
export function useMyBookings() {
  const { t } = useTranslation();
  const { timeRange } = useOffice();
  const [me, now, query] = [useMe(), useNow(), useQuery(bookingsQuery)];
  const all = [...(query.data?.items ?? [])].sort((a, b) => millis(a.start) - millis(b.start));
  const held = all.filter((booking) => isHeld(booking, now));

  /** A warning, if one would hold a second room during this booking or slot. */
  function twoRoomsWarning(slot) {
    const other = held.find(
      (booking) =>
        booking.employeeId === me.id &&
        booking.id !== slot.id &&
        booking.roomId !== slot.roomId &&
        overlaps(booking, slot),
    );
    return other && t('rooms.twoRooms', { room: other.room.name, times: timeRange(other) });
  }

  const past = all.filter((booking) => !held.includes(booking)).reverse();
  return { query, held, past, twoRoomsWarning };
}
