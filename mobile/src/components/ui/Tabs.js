import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Badge } from './Badge';
import { Tap } from './Tap';
import { Text } from './Text';

/** The views of one screen, under its header. Each option is `{ value, label, count? }`. */
export function Tabs({ options, value, onChange }) {
  const colors = useColors();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: selected ? colors.link : 'transparent' }]}
          >
            <Text variant="detail" weight="bold" tone={selected ? 'link' : 'quiet'} center>
              {option.label}
            </Text>
            <Badge count={option.count} small />
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: 8,
    borderBottomWidth: 3,
  },
});
