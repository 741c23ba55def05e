import { StyleSheet } from 'react-native';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Tap } from './Tap';

export function IconButton({ icon, tone = 'link', count, style, ...props }) {
  return (
    <Tap {...props} style={[styles.button, props.disabled && styles.disabled, style]}>
      <Icon name={icon} size={24} tone={tone} />
      <Badge count={count} small style={styles.badge} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 2, right: 0 },
});
