import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** One line where content would be. `action` is an optional `{ label, onPress }`. */
export function Hint({ icon, message, action, ...props }) {
  return (
    <View {...props} style={styles.hint}>
      {icon ? <Icon name={icon} size={36} /> : null}
      <Text variant="detail" tone="quiet" center>
        {message}
      </Text>
      {action ? <Button kind="tonal" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 24 },
});
