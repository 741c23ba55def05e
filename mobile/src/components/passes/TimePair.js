import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../form/DateTimeField';
import { Notice } from '../ui/Notice';

/** Two time fields side by side, and the rule that they break together, if any. */
export function TimePair({ form, first, second, problem }) {
  return (
    <>
      <View style={styles.pair}>
        <DateTimeField form={form} mode="time" {...first} style={styles.field} />
        <DateTimeField form={form} mode="time" {...second} style={styles.field} />
      </View>
      <Notice tone="error" message={problem?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, flexBasis: 140 },
});
