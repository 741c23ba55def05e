import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';

const HEIGHT = 24;

/** Bars from 0 to 100. The first `share` of them is drawn strong. */
export function Waveform({ bars, share = 1, tone = 'bubbleLink' }) {
  const backgroundColor = useColors()[tone];
  return (
    <View style={styles.bars}>
      {bars.map((bar, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(3, (bar / 100) * HEIGHT) },
            index >= share * bars.length && styles.ahead,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5,
    pointerEvents: 'none',
  },
  bar: { flex: 1, borderRadius: 2 },
  ahead: { opacity: 0.4 },
});
