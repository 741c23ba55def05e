import { Pressable } from 'react-native';
import { useColors } from '../../theme/useColors';

/** Anything tappable that is not a button. `filled` dims, for things with their own background. */
export function Tap({ label, filled, style, onPress, ...props }) {
  const colors = useColors();
  const feedback = filled ? { opacity: 0.8 } : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress && (() => onPress())}
      {...props}
      style={({ pressed, hovered }) => [style, (pressed || hovered) && !props.disabled && feedback]}
    />
  );
}
