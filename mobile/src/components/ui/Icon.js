import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from '../../theme/useColors';

/** Decoration, unless it is given a `label`. */
export function Icon({ name, size = 22, tone = 'quiet', color, label, style }) {
  const colors = useColors();
  const meaning = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={style}
      {...meaning}
    />
  );
}
