import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';

/** An icon button that stays visible on any photo. */
export function ViewerButton({ style, ...button }) {
  const backgroundColor = useColors().overPhoto;
  return <IconButton filled tone="paper" {...button} style={[{ backgroundColor }, style]} />;
}
