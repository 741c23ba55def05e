import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { useColors } from '../../theme/useColors';
import { formatDate } from '../../utils/dates';
import { Text } from '../ui/Text';
import { titleOf } from './words';

/** The top of a visit's card: a calendar leaf, what and when, and `trailing`. */
export function VisitHeading({ visit, isPast, above, trailing }) {
  const colors = useColors();
  const { calendar, dayName, timeRange } = useOffice();
  const date = calendar.dateOf(visit.start);
  const tone = isPast ? 'quiet' : 'onSelected';
  const backgroundColor = isPast ? colors.field : colors.selected;

  return (
    <View style={styles.heading}>
      <View aria-hidden style={[styles.leaf, { backgroundColor }]}>
        <Text variant="small" weight="medium" tone={tone}>
          {formatDate(date, 'MMM')}
        </Text>
        <Text variant="header" tone={tone}>
          {formatDate(date, 'd')}
        </Text>
      </View>
      <View style={styles.words}>
        {above ? (
          <Text variant="small" tone="quiet">
            {above}
          </Text>
        ) : null}
        <Text variant="title">{titleOf(visit)}</Text>
        <View style={styles.when}>
          <Text variant="detail" tone="quiet">{`${dayName(date)}, `}</Text>
          <Text variant="detail" tone="quiet">
            {timeRange(visit)}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  leaf: { minWidth: 48, alignItems: 'center', paddingVertical: 4, borderRadius: 8 },
  // On a narrow phone the times move down whole, and do not break at their dash.
  when: { flexDirection: 'row', flexWrap: 'wrap' },
  words: { flex: 1, minWidth: 0 },
});
