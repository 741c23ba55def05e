import { slotInput } from '@companion/rules/rooms/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { BookingSheet } from '../../components/rooms/BookingSheet';
import { DayRows } from '../../components/rooms/DayRows';
import { DoorActions } from '../../components/rooms/DoorActions';
import { draftOf } from '../../components/rooms/drafts';
import { FavouriteButton } from '../../components/rooms/FavouriteButton';
import { RoomDetails } from '../../components/rooms/RoomDetails';
import { RoomState } from '../../components/rooms/RoomState';
import { useRoomsToday } from '../../components/rooms/useRoomsToday';
import { useSlotPicker } from '../../components/rooms/useSlotPicker';
import { Card } from '../../components/ui/Card';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { Section } from '../../components/ui/Section';
import { switchTo } from '../../navigation/moves';

/** An alert that a slot is free links here with its times, of which the rest is offered. */
function draftInLink({ id, start, end }, { soonest, today }) {
  const slot = slotInput.safeParse({ roomId: id, start, end }).data;
  if (!slot || slot.end <= soonest || slot.end > today.end) return null;
  return draftOf({ ...slot, start: slot.start > soonest ? slot.start : soonest });
}

function Room({ room, day, isAtDoor }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [draft, setDraft] = useState(() => draftInLink(params, day));
  const onPick = useSlotPicker(day, setDraft);

  return (
    <>
      {isAtDoor ? <DoorActions room={room} day={day} onDraft={setDraft} /> : null}
      <RoomDetails room={room}>
        <RoomState room={room} day={day} />
      </RoomDetails>
      <OfficeTimeNote />
      <Section title={t('dates.today')}>
        <Card flush>
          <DayRows room={room} day={day} onPick={onPick} />
        </Card>
      </Section>
      {draft ? <BookingSheet draft={draft} day={day} onClose={() => setDraft(null)} /> : null}
    </>
  );
}

export function RoomScreen({ isAtDoor }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useRoomsToday();
  const room = query.data?.rooms.find((item) => item.id === id);
  const find = { label: t('rooms.mine.find'), onPress: () => switchTo('/rooms') };

  return (
    <Screen scroll title={room?.name} actions={room && <FavouriteButton room={room} />}>
      <Loaded query={query}>
        {(day) =>
          room ? (
            <Room room={room} day={day} isAtDoor={isAtDoor} />
          ) : (
            <Hint icon="door-closed-lock" message={t('rooms.roomGone')} action={find} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function DoorScreen() {
  return <RoomScreen isAtDoor />;
}
