import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/**
 * Horizontal bars, each `{ label, value, text?, tone? }`, where `text` is the value in words.
 * A full bar is `max`, or else the largest value. `label` names the chart for screen readers.
 */
export function BarChart({ label, bars, max, tone }) {
  const whole = max ?? Math.max(0, ...bars.map(({ value }) => value));
  return (
    <View role="list" aria-label={label} style={styles.chart}>
      {bars.map((bar, index) => (
        <View key={index} role="listitem" accessible style={styles.item}>
          <View style={styles.words}>
            <Text variant="detail" style={styles.label}>
              {bar.label}
            </Text>
            <Text variant="detail" weight="bold" style={styles.value}>
              {bar.text ?? bar.value}
            </Text>
          </View>
          <ProgressBar value={bar.value} max={whole} tone={bar.tone ?? tone} height={10} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 12 },
  item: { gap: 4 },
  words: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  label: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
