import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useScreenReader } from '../../device/useScreenReader';
import { readCache, writeCache } from '../../stores/cache';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { OfficeTimeNote } from '../ui/OfficeTimeNote';
import { QueryList } from '../ui/QueryList';
import { DayRows } from './DayRows';
import { RoomCard } from './RoomCard';
import { TimelineGrid } from './TimelineGrid';
import { useSlotPicker } from './useSlotPicker';

// Beyond this the grid's fixed rows would clip their text.
const LARGEST_GRID_TEXT = 1.25;
const LIST_CHOICE = 'roomsAsList';

/** The person's last choice, and until there is one, the list for whoever the grid serves badly. */
function useListView() {
  const [choice, setChoice] = useState(() => readCache(LIST_CHOICE));
  const hasScreenReader = useScreenReader();
  const hasLargeText = useWindowDimensions().fontScale > LARGEST_GRID_TEXT;

  function choose(isList) {
    setChoice(isList);
    writeCache(LIST_CHOICE, isList);
  }
  return [choice ?? (hasScreenReader || hasLargeText), choose];
}

export function TimelineView({ query, rooms, filters, onDraft }) {
  const { t } = useTranslation();
  const day = query.data;
  const [isList, setIsList] = useListView();
  const onPick = useSlotPicker(day, onDraft);

  function body() {
    if (rooms.length === 0) return <Hint icon="filter-off-outline" message={t('rooms.noMatch')} />;
    if (!isList) return <TimelineGrid key={day.today.date} {...{ rooms, day, onPick }} />;
    return (
      <QueryList
        cards
        query={query}
        items={rooms}
        estimatedItemSize={320}
        renderItem={(room) => (
          <RoomCard room={room} day={day}>
            <DayRows room={room} day={day} onPick={onPick} />
          </RoomCard>
        )}
      />
    );
  }

  return (
    <>
      <View style={styles.tools}>
        <View style={styles.filters}>{filters}</View>
        <IconButton
          icon={isList ? 'chart-timeline' : 'format-list-bulleted'}
          label={t(isList ? 'rooms.showGrid' : 'rooms.showList')}
          onPress={() => setIsList(!isList)}
        />
      </View>
      <OfficeTimeNote />
      {body()}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: 4, padding: 4, paddingLeft: 16 },
  filters: { flex: 1 },
});
