import { findRooms } from '@companion/rules/rooms/availability';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { OfficeTimeNote } from '../ui/OfficeTimeNote';
import { QueryList } from '../ui/QueryList';
import { USUAL_LENGTH, draftOf } from './drafts';
import { NeedsCard } from './NeedsCard';
import { RoomCard } from './RoomCard';
import { useQuickBooking } from './useQuickBooking';
import { equipmentOption } from './words';

function Offer({ offer, day, isBest, isBusy, onBook }) {
  const { t } = useTranslation();
  const { room, start, end } = offer;
  const times = useOffice().timeRange(offer);
  return (
    <RoomCard room={room} day={day}>
      <View style={styles.foot}>
        <View style={styles.equipment}>
          {room.equipment.map(equipmentOption).map(({ value, label, icon }) => (
            <Icon key={value} name={icon} label={label} size={20} />
          ))}
        </View>
        <Button
          kind={isBest ? 'primary' : 'tonal'}
          label={t('rooms.bookTimes', { times })}
          accessibilityLabel={t('rooms.bookTimesIn', { times, room: room.name })}
          disabled={isBusy}
          onPress={() => onBook({ roomId: room.id, start, end })}
        />
      </View>
    </RoomCard>
  );
}

/** "People, how long, from when", answered by rooms that one tap books. */
export function FindView({ query, rooms, filters, onDraft }) {
  const { t } = useTranslation();
  const day = query.data;
  const largest = Math.max(...day.rooms.map(({ capacity }) => capacity));
  const [asked, setAsked] = useState({ people: 2, length: USUAL_LENGTH, from: '' });
  const needs = {
    people: Math.min(asked.people, largest),
    length: asked.length,
    from: asked.from > day.soonest ? asked.from : day.soonest,
  };
  const booking = useQuickBooking({
    onBooked: ({ id }) => router.push(`/rooms/bookings/${id}`),
    onTaken: (slot) => onDraft({ ...draftOf(slot), people: needs.people }),
  });

  return (
    <QueryList
      cards
      query={query}
      items={findRooms(rooms, needs, day.today)}
      keyExtractor={({ room }) => room.id}
      estimatedItemSize={160}
      header={
        <View style={styles.header}>
          <OfficeTimeNote />
          <NeedsCard
            needs={needs}
            largest={largest}
            day={day}
            onChange={(change) => setAsked({ ...asked, ...change })}
          />
          {filters}
        </View>
      }
      hint={{
        icon: 'calendar-remove-outline',
        message: t(day.soonest < day.today.end ? 'rooms.find.nothingFits' : 'rooms.dayOver'),
      }}
      renderItem={(offer, index) => (
        <Offer
          offer={offer}
          day={day}
          isBest={index === 0}
          isBusy={booking.isBusy}
          onBook={booking.run}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
  equipment: { flexDirection: 'row', gap: 6 },
});
