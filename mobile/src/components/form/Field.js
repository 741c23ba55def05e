import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

/**
 * Binds any control to the form, with its error or `note` beneath. `heading` labels it above.
 * A control that knows better than the schema why its value is refused gives the `reason`.
 */
export function Field({ form, name, heading, note, reason, style, children }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error?.message ?? fieldState.error?.root?.message;
  return (
    <View style={[styles.field, style]}>
      {heading ? (
        <Text variant="detail" weight="medium" tone="quiet">
          {heading}
        </Text>
      ) : null}
      {children(field, Boolean(error))}
      {error || note ? (
        <Text variant="caption" tone={error ? 'error' : 'quiet'} role={error ? 'alert' : undefined}>
          {error ? (reason ?? error) : note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
