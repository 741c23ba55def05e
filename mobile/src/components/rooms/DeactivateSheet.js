import { useTranslation } from 'react-i18next';
import { deactivateRoom } from '../../api/roomsAdmin';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { heldBookingsQuery } from '../../stores/roomsAdmin';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { AffectedPeople } from './AffectedPeople';

export function DeactivateSheet({ room, onClose }) {
  const { t } = useTranslation();
  const bookings = useQuery(heldBookingsQuery, { roomId: room.id });
  const { run, isBusy } = useAction(deactivateRoom);

  return (
    <Sheet
      title={t('rooms.admin.deactivateQuestion', { name: room.name })}
      onClose={onClose}
      footer={
        <Button
          destructive
          label={t('rooms.admin.deactivate')}
          disabled={!bookings.data}
          busy={isBusy}
          onPress={async () => (await run(room.id)) && onClose()}
        />
      }
    >
      <Text tone="quiet">{t('rooms.admin.deactivateDetail')}</Text>
      <AffectedPeople query={bookings} />
    </Sheet>
  );
}
