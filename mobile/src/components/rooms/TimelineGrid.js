import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { TimelineHours } from './TimelineHours';
import { HOUR_WIDTH, NAME_WIDTH, ROW_HEIGHT, leftOf } from './timelineScale';
import { TimelineTrack } from './TimelineTrack';

const SPARE_ROWS = 4;
const HALF_HOUR_WIDTH = HOUR_WIDTH / 2;
const LEAD_IN = 20;

function RoomName({ room }) {
  const { t } = useTranslation();
  const borderColor = useColors().border;
  return (
    <Tap onPress={() => router.push(`/rooms/${room.id}`)} style={[styles.name, { borderColor }]}>
      <Text variant="detail" weight="bold" numberOfLines={2} style={styles.tight}>
        {room.name}
      </Text>
      <View style={styles.row}>
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {t('rooms.seats', { count: room.capacity })}
        </Text>
        {room.favourite ? <Icon name="star" size={14} tone="link" style={styles.star} /> : null}
      </View>
    </Tap>
  );
}

/** Only the rows near the screen are drawn, between paddings that stand for the others. */
function useRowsInView(rooms) {
  const [topRow, setTopRow] = useState(0);
  const count = Math.ceil(useWindowDimensions().height / ROW_HEIGHT) + SPARE_ROWS;
  const first = Math.max(0, Math.min(topRow - SPARE_ROWS, rooms.length - count));
  return {
    rows: rooms.slice(first, first + count),
    column: { height: rooms.length * ROW_HEIGHT, paddingTop: first * ROW_HEIGHT },
    onScroll: ({ nativeEvent }) => setTopRow(Math.floor(nativeEvent.contentOffset.y / ROW_HEIGHT)),
  };
}

/** Rooms against today's hours. Names stay at the left and hours on top while the rest scrolls. */
export function TimelineGrid({ rooms, day, onPick }) {
  const colors = useColors();
  const { rows, column, onScroll } = useRowsInView(rooms);
  const [scrollX] = useState(() => new Animated.Value(0));
  const tracks = useRef(null);
  const offset = useRef(null);
  const nowLeft = leftOf(day.now, day.today);
  const opening = nowLeft - (nowLeft % HALF_HOUR_WIDTH) - LEAD_IN;

  function scrollTo(x, animated) {
    offset.current = Math.max(0, x);
    tracks.current.scrollTo({ x: offset.current, animated });
  }

  const follow = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x),
  });

  return (
    <View style={[styles.fill, { backgroundColor: colors.card }]}>
      <TimelineHours
        day={day}
        scrollX={scrollX}
        onStep={(direction) => scrollTo(offset.current + direction * 2 * HOUR_WIDTH, true)}
      />
      <ScrollView onScroll={onScroll} scrollEventThrottle={32} contentContainerStyle={styles.row}>
        <View style={[styles.names, column, { borderColor: colors.border }]}>
          {rows.map((room) => (
            <RoomName key={room.id} room={room} />
          ))}
        </View>
        <Animated.ScrollView
          ref={tracks}
          horizontal
          onScroll={follow}
          scrollEventThrottle={16}
          onContentSizeChange={() => scrollTo(offset.current ?? opening, false)}
          style={styles.fill}
        >
          <View style={[column, { width: leftOf(day.today.end, day.today) }]}>
            {rows.map((room) => (
              <TimelineTrack key={room.id} room={room} day={day} onPick={onPick} />
            ))}
            <View style={[styles.nowLine, { left: nowLeft - 1, backgroundColor: colors.error }]} />
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  names: { width: NAME_WIDTH, borderRightWidth: 1 },
  name: {
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 4,
    borderBottomWidth: 1,
  },
  tight: { lineHeight: 17 },
  star: { marginLeft: 4 },
  nowLine: { position: 'absolute', zIndex: 3, top: 0, bottom: 0, width: 2, pointerEvents: 'none' },
});
