import { isCheckInOpen, spanFrom } from '@companion/rules/rooms/times';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkIn } from '../../api/rooms';
import { useAction } from '../../hooks/useAction';
import { useOffice } from '../../hooks/useOffice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { BookingCard } from './BookingCard';
import { USUAL_LENGTH, draftAt, draftOf, freeLengthFrom, lengthsUpTo } from './drafts';
import { useMyBookings } from './useMyBookings';
import { useQuickBooking } from './useQuickBooking';
import { lengthOptions } from './words';

/** The scan itself checks in, once: a page left open must not check in to later meetings. */
function Arrival({ booking, isJustScanned }) {
  const { run } = useAction(checkIn);
  const isDue = useRef(isJustScanned && !booking.checkedInAt);
  useEffect(() => {
    if (isDue.current) run(booking.id);
    isDue.current = false;
  });
  return <BookingCard booking={booking} />;
}

function OnTheSpot({ room, day: { soonest, today }, onDraft }) {
  const { t } = useTranslation();
  const { calendar, timeRange } = useOffice();
  const [chosen, setChosen] = useState(USUAL_LENGTH);
  const booking = useQuickBooking({
    onBooked: ({ id }) => router.replace(`/rooms/bookings/${id}`),
    onTaken: (slot) => onDraft(draftOf(slot)),
  });
  const longest = freeLengthFrom(room, soonest, today);

  if (longest === 0) {
    return (
      <Card title={t('rooms.door.taken', { time: calendar.timeOf(soonest) })}>
        <Button
          label={t('rooms.door.alternatives')}
          onPress={() => onDraft(draftAt(room, soonest, today))}
        />
      </Card>
    );
  }
  const length = Math.min(chosen, longest);
  const slot = { roomId: room.id, ...spanFrom(soonest, length) };
  return (
    <Card title={t('rooms.door.free')}>
      <Text variant="detail" tone="quiet">
        {t('rooms.door.freeDetail')}
      </Text>
      <Chips
        label={t('rooms.howLong')}
        options={lengthOptions(lengthsUpTo(longest, soonest, today))}
        value={length}
        onChange={setChosen}
      />
      <Button
        label={t('rooms.bookTimes', { times: timeRange(slot) })}
        busy={booking.isBusy}
        onPress={() => booking.run({ ...slot, atDoor: true })}
      />
    </Card>
  );
}

/** What a door code leads to: a check-in for those who are expected, or else a booking. */
export function DoorActions({ room, day, onDraft }) {
  const { query, held } = useMyBookings();
  const [scannedAt] = useState(day.now);
  const due = held.filter((item) => item.roomId === room.id && isCheckInOpen(item, day.now));
  const booking = due.find(({ checkedInAt }) => !checkedInAt) ?? due[0];

  if (booking) {
    const isJustScanned = isCheckInOpen(booking, scannedAt);
    return <Arrival key={booking.id} booking={booking} isJustScanned={isJustScanned} />;
  }
  if (day.soonest >= day.today.end) return null;
  return (
    <Loaded query={query}>{() => <OnTheSpot room={room} day={day} onDraft={onDraft} />}</Loaded>
  );
}
