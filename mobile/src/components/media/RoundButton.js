import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';

export function RoundButton(props) {
  const backgroundColor = useColors().primary;
  return <IconButton filled tone="onPrimary" {...props} style={{ backgroundColor }} />;
}
