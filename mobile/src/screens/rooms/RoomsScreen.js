import { matchesFilters } from '@companion/rules/rooms/availability';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { BookingSheet } from '../../components/rooms/BookingSheet';
import { FindView } from '../../components/rooms/FindView';
import { MyBookingsView } from '../../components/rooms/MyBookingsView';
import { RoomFilters, toFilters } from '../../components/rooms/RoomFilters';
import { TimelineView } from '../../components/rooms/TimelineView';
import { useMyBookings } from '../../components/rooms/useMyBookings';
import { useRoomsToday } from '../../components/rooms/useRoomsToday';
import { Hint } from '../../components/ui/Hint';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Tabs } from '../../components/ui/Tabs';

const TABS = ['find', 'timeline', 'mine'];

export function RoomsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [tab, setTab] = useState(TABS.includes(params.tab) ? params.tab : 'find');
  const [chosenFilters, setChosenFilters] = useState([]);
  const [draft, setDraft] = useState(null);
  const query = useRoomsToday();
  const { held } = useMyBookings();
  const tabs = TABS.map((value) => ({
    value,
    label: t(`rooms.tabs.${value}`),
    count: value === 'mine' ? held.length : 0,
  }));

  function roomsView({ rooms }) {
    if (rooms.length === 0) return <Hint icon="table-chair" message={t('rooms.noRooms')} />;
    const Body = tab === 'find' ? FindView : TimelineView;
    const filters = toFilters(chosenFilters);
    return (
      <Body
        query={query}
        rooms={rooms.filter((room) => matchesFilters(room, filters))}
        filters={<RoomFilters rooms={rooms} chosen={chosenFilters} onChange={setChosenFilters} />}
        onDraft={setDraft}
      />
    );
  }

  return (
    <Screen
      fullWidth={tab === 'timeline'}
      under={<Tabs options={tabs} value={tab} onChange={setTab} />}
      actions={
        <IconButton
          icon="qrcode-scan"
          label={t('rooms.door.scan')}
          onPress={() => router.push('/rooms/scan')}
        />
      }
    >
      {tab === 'mine' ? (
        <MyBookingsView onFind={() => setTab('find')} />
      ) : (
        <Loaded query={query}>{roomsView}</Loaded>
      )}
      {draft && query.data ? (
        <BookingSheet draft={draft} day={query.data} onClose={() => setDraft(null)} />
      ) : null}
    </Screen>
  );
}
