import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { lookOf } from './tones';

/** A sentence that must be noticed, or nothing without one. An error is announced. */
export function Notice({ message, tone = 'info', icon }) {
  const colors = useColors();
  if (!message) return null;
  const look = lookOf(tone);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[look.fill] }]}
    >
      <Icon name={icon ?? look.icon} size={20} tone={look.text} />
      <Text variant="detail" tone={look.text} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: 8 },
  message: { flex: 1 },
});
