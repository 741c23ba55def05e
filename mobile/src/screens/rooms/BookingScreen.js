import { stageOf } from '@companion/rules/rooms/times';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { declineInvitation, downloadCalendarFile } from '../../api/rooms';
import { Screen } from '../../components/layout/Screen';
import { Attendees } from '../../components/rooms/Attendees';
import { BookingSheet } from '../../components/rooms/BookingSheet';
import { CheckIn } from '../../components/rooms/CheckIn';
import { draftOf } from '../../components/rooms/drafts';
import { HolderActions } from '../../components/rooms/HolderActions';
import { RoomPhoto } from '../../components/rooms/RoomPhoto';
import { StagePill } from '../../components/rooms/StagePill';
import { useMyBookings } from '../../components/rooms/useMyBookings';
import { useRoomsToday } from '../../components/rooms/useRoomsToday';
import { roomFacts } from '../../components/rooms/words';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { saveFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { goBack } from '../../navigation/moves';
import { useMe } from '../../stores/account';
import { confirm } from '../../stores/overlays';
import { bookingQuery } from '../../stores/rooms';

function Summary({ booking, children }) {
  const { calendar, dayName, timeRange } = useOffice();
  const { title, room, start } = booking;
  return (
    <Card flush>
      <RoomPhoto room={room} />
      <View style={styles.summary}>
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="headline" style={styles.title}>
            {title}
          </Text>
          <StagePill booking={booking} />
        </View>
        <Text variant="title">{`${dayName(calendar.dateOf(start))}, ${timeRange(booking)}`}</Text>
        <Text tone="quiet">{`${room.name} · ${roomFacts(room)}`}</Text>
        {children}
      </View>
    </Card>
  );
}

function Options({ booking: { id, roomId }, onChange }) {
  const { t } = useTranslation();
  const share = useAction(async () => saveFile(await downloadCalendarFile(id)));
  const decline = useAction(async (_input, options) => {
    const confirmLabel = t('rooms.decline.action');
    if (!(await confirm({ title: t('rooms.decline.question'), confirmLabel }))) return;
    await declineInvitation(id, options);
    goBack('/rooms/bookings');
  });

  return (
    <Card flush>
      {onChange ? <Row icon="pencil-outline" title={t('rooms.change')} onPress={onChange} /> : null}
      <Row icon="calendar-export" title={t('rooms.shareFile')} onPress={share.run} />
      <Row
        icon="table-chair"
        title={t('rooms.seeRoom')}
        onPress={() => router.push(`/rooms/${roomId}`)}
      />
      {onChange ? null : (
        <Row icon="close" tone="error" title={t('rooms.decline.action')} onPress={decline.run} />
      )}
    </Card>
  );
}

function Booking({ booking, twoRoomsWarning }) {
  const { t } = useTranslation();
  const today = useRoomsToday();
  const [sheet, setSheet] = useState(null);
  const isOwn = booking.employeeId === useMe().id;
  const stage = stageOf(booking, useNow());

  if (!['upcoming', 'running'].includes(stage)) {
    const cause = stage === 'released' ? 'no_show' : booking.cancelCause;
    const why = cause && t(`rooms.cause.${cause}`, { reason: booking.cancelReason });
    return (
      <>
        <Summary booking={booking}>
          <Notice tone="neutral" message={why} />
        </Summary>
        <Attendees booking={booking} />
      </>
    );
  }
  const mayInvite = isOwn && stage === 'upcoming';
  return (
    <>
      <Summary booking={booking}>
        {isOwn ? <Notice tone="warning" message={twoRoomsWarning(booking)} /> : null}
        <CheckIn booking={booking} />
        {isOwn ? <HolderActions booking={booking} /> : null}
      </Summary>
      <Options booking={booking} onChange={isOwn && (() => setSheet({}))} />
      <Attendees
        booking={booking}
        onInvite={mayInvite && (() => setSheet({ firstList: 'people' }))}
      />
      {sheet && !today.data ? (
        <Sheet title={t('rooms.sheet.change')} onClose={() => setSheet(null)}>
          <Loaded query={today} />
        </Sheet>
      ) : null}
      {sheet && today.data ? (
        <BookingSheet
          {...sheet}
          booking={booking}
          draft={draftOf(booking)}
          day={today.data}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </>
  );
}

export function BookingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(bookingQuery, { id });
  const { held, past, twoRoomsWarning } = useMyBookings();
  // The list's copy opens at once, and offline.
  const listed = !query.error?.isRefusal && [...held, ...past].find((item) => item.id === id);

  return (
    <Screen scroll title={t('rooms.booking')}>
      <OfficeTimeNote />
      <Loaded query={{ ...query, data: listed || query.data }}>
        {(booking) => <Booking booking={booking} twoRoomsWarning={twoRoomsWarning} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 16, gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1 },
});
