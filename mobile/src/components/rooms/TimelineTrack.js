import { millis } from '@companion/rules/common/durations';
import { slotsOf, stretchesOf } from '@companion/rules/rooms/slots';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ROW_HEIGHT, boxOf, leftOf, targetOf } from './timelineScale';
import { takenInWords } from './words';

const LEAST_LABEL_WIDTH = 40;

function lookOf({ holder }, me, t) {
  if (!holder) return { fill: 'warningTint', tone: 'warning', label: t('rooms.repairs') };
  if (holder.id === me.id) return { fill: 'primary', tone: 'onPrimary', label: t('rooms.you') };
  return { fill: 'takenSlot', tone: 'text', label: holder.name };
}

function Bar({ taken, day: { now, today } }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, tone, label } = lookOf(taken, useMe(), t);
  const box = boxOf(taken, today);
  // The view opens at the present, so the label of a running booking moves along with it.
  const elapsed = millis(taken.end) > now ? leftOf(now, today) - box.left : 0;
  const paddingLeft = Math.max(0, Math.min(elapsed, box.width - LEAST_LABEL_WIDTH)) + 4;
  const isRoomy = box.width - paddingLeft >= 2 * LEAST_LABEL_WIDTH;

  return (
    <View aria-hidden style={[styles.cell, box]}>
      <View style={[styles.bar, { backgroundColor: colors[fill], paddingLeft }]}>
        {box.width < LEAST_LABEL_WIDTH ? null : (
          <Text variant="tiny" weight="medium" tone={tone} numberOfLines={isRoomy ? 2 : 1}>
            {isRoomy ? label : label.split(' ')[0]}
          </Text>
        )}
      </View>
    </View>
  );
}

function Track({ room, day, onPick }) {
  const { calendar } = useOffice();
  const [me, colors] = [useMe(), useColors()];
  const { today, soonest } = day;
  const stretches = stretchesOf(room, { start: soonest, end: today.end });

  return (
    <View style={[styles.track, { borderColor: colors.border }]}>
      {room.taken.map((taken) => (
        <Bar key={taken.id} taken={taken} day={day} />
      ))}
      {stretches
        .flatMap((stretch) => slotsOf(stretch, today))
        .map((slot) => (
          <Tap
            key={slot.start}
            label={`${room.name}, ${calendar.timeOf(slot.start)}, ${takenInWords(slot.taken, me)}`}
            onPress={() => onPick(room, slot)}
            style={[styles.cell, targetOf(slot, today)]}
          >
            {slot.taken ? null : (
              <View style={[styles.bar, styles.free, { backgroundColor: colors.successTint }]}>
                <Text variant="tiny" tone="success" numberOfLines={1}>
                  {boxOf(slot, today).width < LEAST_LABEL_WIDTH
                    ? calendar.timeOf(slot.start).slice(2)
                    : calendar.timeOf(slot.start)}
                </Text>
              </View>
            )}
          </Tap>
        ))}
    </View>
  );
}

// Every event makes the rooms anew, and only the row that it concerns should be drawn again.
function looksTheSame(before, next) {
  return (
    before.day.now === next.day.now &&
    before.onPick === next.onPick &&
    JSON.stringify(before.room) === JSON.stringify(next.room)
  );
}

/** One room's day: its bookings as bars, under a slot to tap for each half hour that is left. */
export const TimelineTrack = memo(Track, looksTheSame);

const styles = StyleSheet.create({
  track: { height: ROW_HEIGHT, borderBottomWidth: 1 },
  cell: { position: 'absolute', top: 0, bottom: 0, paddingVertical: 6, paddingHorizontal: 1 },
  bar: { flex: 1, justifyContent: 'center', borderRadius: 6, overflow: 'hidden' },
  free: { alignItems: 'center' },
});
