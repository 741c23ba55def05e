import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Row } from './Row';

/** The whole row is the switch, so the drawn one is only a picture of its state. */
export function SwitchRow({ value, onChange, ...row }) {
  const colors = useColors();
  const track = {
    backgroundColor: value ? colors.primary : colors.outline,
    alignItems: value ? 'flex-end' : 'flex-start',
  };
  const picture = (
    <View style={[styles.track, track]}>
      <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={picture}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 44, padding: 3, borderRadius: 13 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
