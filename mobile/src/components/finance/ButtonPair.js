import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';

/** A lesser action beside the main one. Each is the props of a Button. */
export function ButtonPair({ other, main }) {
  return (
    <View style={styles.pair}>
      {other ? <Button kind="outlined" destructive {...other} style={styles.button} /> : null}
      <Button {...main} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
