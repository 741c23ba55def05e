import { overlaps } from '@companion/rules/common/durations';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { HeldBookingRow } from './HeldBookingRow';

/** Who loses a booking if a room closes, for good or for `span`. `query` holds its bookings. */
export function AffectedPeople({ query, span }) {
  const { t } = useTranslation();

  function list({ items }) {
    const lost = items.filter((booking) => !span || overlaps(booking, span));
    if (lost.length === 0) return <Notice tone="neutral" message={t('rooms.admin.nobody')} />;
    return (
      <>
        <Notice tone="warning" message={t('rooms.admin.affected', { count: lost.length })} />
        <Card flush>
          {lost.map((booking) => (
            <HeldBookingRow key={booking.id} booking={booking} />
          ))}
        </Card>
      </>
    );
  }

  return <Loaded query={query}>{list}</Loaded>;
}
