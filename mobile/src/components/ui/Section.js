import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

/** A heading over its content. `action` is an optional `{ label, onPress }`. */
export function Section({ title, note, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </Text>
        {action ? <Button kind="text" compact {...action} style={styles.action} /> : null}
      </View>
      {note ? (
        <Text variant="detail" tone="quiet">
          {note}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { marginVertical: -11, marginRight: -8 },
});
