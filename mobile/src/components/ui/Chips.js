import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export function Chip({ label, icon, selected, disabled, ...props }) {
  const colors = useColors();
  const tone = selected ? 'onPrimary' : 'text';
  const fill = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.field, borderColor: colors.border };
  return (
    <Tap filled disabled={disabled} {...props} style={[styles.target, disabled && styles.disabled]}>
      <View style={[styles.chip, fill]}>
        {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
        <Text variant="detail" weight="medium" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

/**
 * Chooses one of `options`, each `{ value, label, icon?, disabled? }`, or several when `value` is
 * an array. They wrap, or with `scroll` stay on one line.
 */
export function Chips({ label, options, value, onChange, scroll, style }) {
  const isMultiple = Array.isArray(value);
  const chips = options.map(({ value: own, ...option }) => {
    const selected = isMultiple ? value.includes(own) : value === own;
    const toggled = () => (selected ? value.filter((other) => other !== own) : [...value, own]);
    return (
      <Chip
        key={String(own)}
        {...option}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={selected}
        selected={selected}
        onPress={() => onChange(isMultiple ? toggled() : own)}
      />
    );
  });
  const group = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, !scroll && styles.wrapping, style]}
    >
      {chips}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 44,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 18,
    borderWidth: 1,
  },
  disabled: { opacity: 0.45 },
  row: { flexDirection: 'row', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0 },
});
