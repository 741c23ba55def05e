import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';

/** Buttons that share a line, each given as its props. Falsy entries are left out. */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.label} kind="outlined" compact {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexBasis: 96 },
});
