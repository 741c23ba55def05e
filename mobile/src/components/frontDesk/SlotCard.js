import { hasEnded, hasStarted, seatsLeft } from '@companion/rules/salon/booking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reopenSlot } from '../../api/frontDesk';
import { useAction } from '../../hooks/useAction';
import { useOffice } from '../../hooks/useOffice';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { dotted } from '../salon/words';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { GuestRow } from './GuestRow';

function SlotActions({ slot, isDayClosed, onOpen }) {
  const { t } = useTranslation();
  const time = useOffice().calendar.timeOf(slot.start);
  const isAdmin = useMe().roles.includes('admin');
  const reopen = useAction((_, options) => reopenSlot(slot.id, options));
  const action = (sheet, icon) => (
    <IconButton
      icon={icon}
      label={t(`salon.desk.${sheet}`, { time })}
      onPress={() => onOpen({ sheet, slotId: slot.id })}
    />
  );

  if (isDayClosed) return null;
  if (slot.closedReason) {
    return <Button kind="text" compact label={t('salon.desk.reopen')} onPress={reopen.run} />;
  }
  return (
    <>
      {seatsLeft(slot) > 0 ? action('walkIn', 'account-plus-outline') : null}
      {isAdmin ? action('resize', 'seat-outline') : null}
      {action('closeSlot', 'calendar-remove-outline')}
    </>
  );
}

/** One slot of the day sheet. `onOpen` takes `{ sheet, slotId, bookingId? }`. */
export function SlotCard({ slot, now, isDayClosed, onOpen }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { timeRange } = useOffice();
  const isOver = hasEnded(slot, now);
  const isNow = hasStarted(slot, now) && !isOver;
  const seats = slot.closedReason
    ? t('salon.obstacles.closed', { reason: slot.closedReason })
    : t('salon.desk.seats', slot);
  const names = slot.nextInLine.map(({ name }) => name).join(', ');

  return (
    <Card flush style={isNow && { borderColor: colors.link }}>
      <View style={[styles.heading, { backgroundColor: colors.tile }]}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="title">
            {dotted(timeRange(slot), isNow && t('salon.desk.now'))}
          </Text>
          <Text variant="caption" tone={slot.closedReason ? 'warning' : 'quiet'}>
            {seats}
          </Text>
        </View>
        {isOver ? null : <SlotActions slot={slot} isDayClosed={isDayClosed} onOpen={onOpen} />}
      </View>
      {slot.bookings.map((booking) => (
        <GuestRow
          key={booking.id}
          booking={booking}
          now={now}
          onOpen={() => onOpen({ sheet: 'guest', slotId: slot.id, bookingId: booking.id })}
        />
      ))}
      {slot.waitingCount > 0 && !isOver ? (
        <Text variant="caption" tone="quiet" style={styles.waiting}>
          {t('salon.desk.waiting', { count: slot.waitingCount, names })}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 8,
  },
  words: { flex: 1 },
  waiting: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
});
