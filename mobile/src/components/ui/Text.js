import { Text as NativeText } from 'react-native';
import { FAMILIES, TYPE } from '../../theme/type';
import { useColors } from '../../theme/useColors';

/** `variant` is a key of TYPE, `tone` a key of the colours, and `weight` a key of FAMILIES. */
export function Text({ variant = 'body', tone = 'text', weight, center, style, ...props }) {
  const look = [
    TYPE[variant],
    { color: useColors()[tone] },
    weight && { fontFamily: FAMILIES[weight] },
    center && { textAlign: 'center' },
  ];
  return <NativeText {...props} style={[look, style]} />;
}
