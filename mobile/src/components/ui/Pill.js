import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';
import { lookOf } from './tones';

/** A status in a word. */
export function Pill({ label, tone = 'neutral', style }) {
  const { text, fill } = lookOf(tone);
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[fill] }, style]}>
      <Text variant="small" weight="bold" tone={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 12, paddingHorizontal: 10, paddingVertical: 4 },
});
