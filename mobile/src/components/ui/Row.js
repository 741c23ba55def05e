import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A line of a list, card or sheet. It starts with `icon` or any `leading` element. */
export function Row({
  icon,
  leading,
  title,
  detail,
  trailing,
  tone = 'text',
  onPress,
  style,
  ...props
}) {
  const [Frame, tapping] = onPress ? [Tap, { onPress }] : [View];
  return (
    <Frame {...tapping} {...props} style={[styles.row, style]}>
      {icon ? <Icon name={icon} size={24} tone={tone === 'text' ? 'link' : tone} /> : leading}
      <View style={styles.words}>
        <Text weight="medium" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone="quiet" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  words: { flex: 1, minWidth: 0 },
});
