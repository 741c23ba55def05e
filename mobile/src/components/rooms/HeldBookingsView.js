import { millis } from '@companion/rules/common/durations';
import { matcherFor } from '@companion/rules/common/fold';
import { reasonInput } from '@companion/rules/rooms/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelAnyBooking } from '../../api/roomsAdmin';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { showToast } from '../../stores/overlays';
import { heldBookingsQuery } from '../../stores/roomsAdmin';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { QueryList } from '../ui/QueryList';
import { SearchField } from '../ui/SearchField';
import { HeldBookingRow } from './HeldBookingRow';

function CancelSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: reasonInput,
    defaultValues: { reason: '' },
    send: (values, options) => cancelAnyBooking(booking.id, values, options),
    onDone() {
      showToast(t('rooms.admin.cancelled'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('rooms.cancel.question')}
      submit={{ destructive: true, label: t('rooms.cancel.action') }}
      onClose={onClose}
    >
      <Card flush>
        <HeldBookingRow booking={booking} />
      </Card>
      <TextField
        form={form}
        name="reason"
        label={t('rooms.admin.reason')}
        note={t('rooms.admin.cancelReasonNote')}
      />
    </FormSheet>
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
