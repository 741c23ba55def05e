import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Tap } from './Tap';
import { Text } from './Text';

/** `flush` drops the padding, for a card of rows. With `onPress` the whole card is tappable. */
export function Card({ title, flush, onPress, style, children, ...props }) {
  const colors = useColors();
  const look = [
    styles.card,
    !flush && styles.padded,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  const [Frame, tapping] = onPress ? [Tap, { onPress, filled: true }] : [View];
  return (
    <Frame {...tapping} {...props} style={look}>
      {title ? <Text variant="title">{title}</Text> : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 8, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: 16, gap: 8 },
});
