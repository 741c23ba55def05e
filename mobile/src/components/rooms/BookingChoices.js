import { clashesIn } from '@companion/rules/rooms/availability';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMe } from '../../stores/account';
import { PeoplePicker } from '../directory/PeoplePicker';
import { Pill } from '../ui/Pill';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { RoomPhoto } from './RoomPhoto';
import { StartChips } from './StartPicker';
import { roomFacts } from './words';

function RoomChoices({ state: { rooms, slot }, onChoose }) {
  const { t } = useTranslation();
  const items = rooms
    .map((room) => ({ ...room, isFree: clashesIn(room, slot).length === 0 }))
    .sort((a, b) => Number(b.isFree) - Number(a.isFree));
  return (
    <QueryList
      query={{ data: { items } }}
      hint={{ message: t('rooms.noRooms') }}
      onRefresh={undefined}
      renderItem={(room) => (
        <Row
          leading={<RoomPhoto room={room} size={44} />}
          title={room.name}
          detail={roomFacts(room)}
          trailing={
            <Pill
              label={t(room.isFree ? 'rooms.slot.free' : 'rooms.slot.taken')}
              tone={room.isFree ? 'success' : 'neutral'}
            />
          }
          onPress={() => onChoose({ roomId: room.id })}
        />
      )}
    />
  );
}

/** The booking sheet's lists, each of which fills it for a moment: `room`, `start` or `people`. */
export function BookingChoices({ list, state, day, onDone }) {
  const { t } = useTranslation();
  const me = useMe();

  function choose(changes) {
    state.change(changes);
    onDone();
  }

  if (list === 'room') return <RoomChoices state={state} onChoose={choose} />;
  if (list === 'people') {
    return (
      <PeoplePicker
        chosen={state.values.invitees}
        excludedIds={[me.id]}
        onChange={(invitees) => state.change({ invitees })}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.padded}>
      <StartChips
        label={t('rooms.sheet.start')}
        day={day}
        value={state.values.start}
        onChange={(start) => choose({ start })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ padded: { padding: 16 } });
