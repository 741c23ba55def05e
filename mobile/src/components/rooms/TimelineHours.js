import { quartersOf } from '@companion/rules/rooms/times';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { NAME_WIDTH, leftOf } from './timelineScale';

/** The ruler, which stays on top and follows `scrollX`. Its buttons serve those with no swipe. */
export function TimelineHours({ day: { today, now }, scrollX, onStep }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const colors = useColors();
  const hours = quartersOf(today).filter((start) => calendar.timeOf(start).endsWith(':00'));
  const following = { transform: [{ translateX: Animated.multiply(scrollX, -1) }] };

  return (
    <View style={[styles.ruler, { borderColor: colors.border }]}>
      <View style={styles.corner}>
        <IconButton icon="chevron-left" label={t('rooms.earlier')} onPress={() => onStep(-1)} />
        <IconButton icon="chevron-right" label={t('rooms.later')} onPress={() => onStep(1)} />
      </View>
      <View aria-hidden style={styles.window}>
        <Animated.View style={[styles.hours, { width: leftOf(today.end, today) }, following]}>
          {hours.map((start) => (
            <View
              key={start}
              style={[styles.hour, { left: leftOf(start, today), borderColor: colors.outline }]}
            >
              <Text variant="small" weight="medium" tone="quiet">
                {calendar.timeOf(start)}
              </Text>
            </View>
          ))}
          <View style={[styles.now, { left: leftOf(now, today), backgroundColor: colors.error }]}>
            <Text variant="tiny" weight="bold" tone="card" center>
              {calendar.timeOf(now)}
            </Text>
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  corner: { width: NAME_WIDTH, flexDirection: 'row', justifyContent: 'center' },
  window: { flex: 1, overflow: 'hidden' },
  hours: { position: 'absolute', top: 0, bottom: 0 },
  hour: { position: 'absolute', top: 6, paddingLeft: 4, borderLeftWidth: 1 },
  now: { position: 'absolute', bottom: 0, minWidth: 40, marginLeft: -20, borderRadius: 7 },
});
