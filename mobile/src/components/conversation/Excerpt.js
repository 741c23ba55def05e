import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { previewOf } from '../../utils/messageText';
import { Text } from '../ui/Text';

/** One line of a message behind a coloured rule: in a quote, the pinned bar and the composer. */
export function Excerpt({ title, message, style }) {
  return (
    <View style={[styles.excerpt, { borderColor: useColors().accent }, style]}>
      {title ? (
        <Text variant="detail" weight="medium" tone="bubbleLink" numberOfLines={1}>
          {title}
        </Text>
      ) : null}
      <Text variant="detail" numberOfLines={1} style={!title && styles.absent}>
        {previewOf(message)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { flexShrink: 1, minWidth: 0, borderLeftWidth: 3, paddingHorizontal: 8 },
  absent: { fontStyle: 'italic', paddingRight: 2 },
});
