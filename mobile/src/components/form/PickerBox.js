import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Input } from './Input';

/** Looks like a text box, and opens a picker. */
export function PickerBox({ label, text, icon, hasError, disabled, onPress }) {
  return (
    <Tap filled label={text ? `${label}: ${text}` : label} disabled={disabled} onPress={onPress}>
      <View aria-hidden pointerEvents="none">
        <Input
          label={label}
          value={text}
          error={hasError}
          disabled={disabled}
          editable={false}
          tabIndex={-1}
          right={<TextInput.Affix text={<Icon name={icon} />} />}
        />
      </View>
    </Tap>
  );
}
