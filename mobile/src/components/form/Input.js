import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

/** A labelled text box that is not bound to a form. */
export function Input({ label, multiline, ...props }) {
  return (
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      multiline={multiline}
      outlineStyle={styles.outline}
      contentStyle={multiline && styles.tall}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: 8 },
  tall: { minHeight: 96 },
});
