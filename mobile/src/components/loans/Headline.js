import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { Text } from '../ui/Text';

/** A card's title, with its status or figure at the far end. */
export function Headline({ title, children }) {
  return (
    <View style={styles.headline}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      <View>{children}</View>
    </View>
  );
}

/** A large amount, and the words that say what it is. */
export function Figure({ amount, caption }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="headline">{useMoney().format(amount)}</Text>
      <Text variant="detail" tone="quiet">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  figure: { flexDirection: 'row', alignItems: 'baseline', flexWrap: 'wrap', columnGap: 8 },
});
