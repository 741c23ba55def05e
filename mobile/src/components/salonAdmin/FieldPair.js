import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../form/DateTimeField';

/** Two date or time fields on one line, each given as `[name, label]`. */
export function FieldPair({ form, mode, fields, trailing }) {
  return (
    <View style={styles.pair}>
      {fields.map(([name, label]) => (
        <DateTimeField
          key={name}
          form={form}
          name={name}
          label={label}
          mode={mode}
          minuteStep={5}
          style={styles.half}
        />
      ))}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  half: { flex: 1, minWidth: 0 },
  trailing: { marginTop: 12, marginRight: -8 },
});
