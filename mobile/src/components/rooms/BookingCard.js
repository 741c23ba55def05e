import { isHeld } from '@companion/rules/rooms/times';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useMe } from '../../stores/account';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { CheckIn } from './CheckIn';
import { HolderActions } from './HolderActions';
import { RoomPhoto } from './RoomPhoto';
import { StagePill } from './StagePill';

/** A booking in a list, with what can be done to it at one tap. */
export function BookingCard({ booking, warning }) {
  const { t } = useTranslation();
  const { calendar, dayName, timeRange } = useOffice();
  const { id, title, room, holder, start } = booking;
  const isOwn = holder.id === useMe().id;
  const isCurrent = isHeld(booking, useNow());
  const when = [!isCurrent && dayName(calendar.dateOf(start)), timeRange(booking)];
  const where = [room.name, !isOwn && t('rooms.invitedBy', { name: holder.name })];

  return (
    <Card flush role="group" aria-label={title}>
      <Row
        leading={<RoomPhoto room={room} size={52} />}
        title={title}
        detail={[when, where].map((parts) => parts.filter(Boolean).join(' · ')).join('\n')}
        trailing={<StagePill booking={booking} />}
        onPress={() => router.push(`/rooms/bookings/${id}`)}
        style={styles.summary}
      />
      {isCurrent ? (
        <View style={styles.actions}>
          {isOwn ? <Notice tone="warning" message={warning} /> : null}
          <CheckIn booking={booking} />
          {isOwn ? <HolderActions booking={booking} /> : null}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 12 },
  actions: { gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
});
