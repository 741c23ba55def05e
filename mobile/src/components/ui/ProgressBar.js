import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';

/**
 * `value` as a share of `max`, in the colour key `tone`. It is decoration beside text that gives
 * the figures, unless it has a `label`.
 */
export function ProgressBar({ value, max, label, tone = 'link', height = 8, style }) {
  const colors = useColors();
  const share = max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;
  const meaning = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(share * 100),
      }
    : { 'aria-hidden': true };
  const filled = {
    width: `${share * 100}%`,
    // Any share at all must look different from none.
    minWidth: share > 0 ? height : 0,
    backgroundColor: colors[tone],
  };

  return (
    <View {...meaning} style={[styles.bar, { backgroundColor: colors.border }, style]}>
      <View style={[styles.bar, { height }, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 999, overflow: 'hidden' } });
