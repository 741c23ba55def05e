import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

/** A count, or nothing when it is zero. */
export function Badge({ count, muted, small, style }) {
  const colors = useColors();
  if (!count) return null;
  const size = small ? 18 : 22;
  return (
    <View
      style={[
        styles.badge,
        { minWidth: size, minHeight: size, backgroundColor: muted ? colors.quiet : colors.primary },
        style,
      ]}
    >
      <Text variant={small ? 'tiny' : 'small'} weight="bold" tone={muted ? 'card' : 'onPrimary'}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 11, paddingHorizontal: 5, alignItems: 'center', justifyContent: 'center' },
});
