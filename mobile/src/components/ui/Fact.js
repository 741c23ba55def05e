import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A label and its value on one line of a card; nothing when there is no value. */
export function Fact({ label, value, tone }) {
  if (!value && value !== 0) return null;
  return (
    <View style={styles.fact}>
      <Text variant="detail" tone="quiet">
        {label}
      </Text>
      <Text weight="medium" tone={tone} selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 16,
  },
  value: { flexShrink: 1 },
});
