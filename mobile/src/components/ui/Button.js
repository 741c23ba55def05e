import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useColors } from '../../theme/useColors';

/** `kind` is `primary`, `outlined`, `tonal` or `text`. */
export function Button({ label, kind = 'primary', destructive, busy, onPress, style, ...props }) {
  const colors = useColors();
  const look = {
    primary: {
      mode: 'contained',
      buttonColor: destructive ? colors.error : colors.primary,
      textColor: destructive ? colors.card : colors.onPrimary,
    },
    tonal: { mode: 'contained-tonal' },
  }[kind] ?? { mode: kind, textColor: destructive ? colors.error : colors.link };

  return (
    <PaperButton
      accessibilityLabel={label}
      {...look}
      {...props}
      loading={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 8 },
  content: { minHeight: 44 },
});
