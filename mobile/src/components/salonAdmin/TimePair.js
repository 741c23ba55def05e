import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../form/DateTimeField';

/** Two time fields on one line, each given as `[name, label]`. */
export function TimePair({ form, fields }) {
  return (
    <View style={styles.pair}>
      {fields.map(([name, label]) => (
        <DateTimeField
          key={name}
          form={form}
          name={name}
          label={label}
          mode="time"
          minuteStep={5}
          style={styles.half}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  half: { flex: 1, minWidth: 0 },
});
