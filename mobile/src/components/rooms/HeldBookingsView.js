import { millis } from '@companion/rules/common/durations';
import { matcherFor } from '@companion/rules/common/fold';
import { reasonInput } from '@companion/rules/rooms/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelAnyBooking } from '../../api/roomsAdmin';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { showToast } from '../../stores/overlays';
import { heldBookingsQuery } from '../../stores/roomsAdmin';
import { ReasonSheet } from '../form/ReasonSheet';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { QueryList } from '../ui/QueryList';
import { SearchField } from '../ui/SearchField';
import { HeldBookingRow } from './HeldBookingRow';

function CancelSheet({ booking, onClose }) {
  const { t } = useTranslation();

  async function send(values, options) {
    await cancelAnyBooking(booking.id, values, options);
    showToast(t('rooms.admin.cancelled'));
  }

  return (
    <ReasonSheet
      title={t('rooms.cancel.question')}
      submitLabel={t('rooms.cancel.action')}
      schema={reasonInput}
      field={{ label: t('rooms.admin.reason'), note: t('rooms.admin.cancelReasonNote') }}
      send={send}
      onClose={onClose}
    >
      <Card flush>
        <HeldBookingRow booking={booking} />
      </Card>
    </ReasonSheet>
  );
}

/** Everyone's bookings that have not ended, any of which an admin can cancel. */
export function HeldBookingsView() {
  const { t } = useTranslation();
  const [query, now] = [useQuery(heldBookingsQuery), useNow()];
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState(null);
  const matches = matcherFor(text);

  return (
    <>
      <SearchField label={t('rooms.admin.search')} value={text} onChange={setText} />
      <QueryList
        query={query}
        items={query.data?.items.filter(
          ({ holder, roomName, end }) => millis(end) > now && matches(`${holder.name} ${roomName}`),
        )}
        hint={{
          icon: 'calendar-blank-outline',
          message: text ? t('states.noMatches', { query: text }) : t('rooms.admin.noBookings'),
        }}
        renderItem={(booking) => (
          <HeldBookingRow
            booking={booking}
            trailing={<Icon name="calendar-remove-outline" label={t('rooms.cancel.action')} />}
            onPress={() => setChosen(booking)}
          />
        )}
      />
      {chosen ? <CancelSheet booking={chosen} onClose={() => setChosen(null)} /> : null}
    </>
  );
}
