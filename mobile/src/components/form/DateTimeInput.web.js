import { View } from 'react-native';
import { FAMILIES } from '../../theme/type';
import { useColors } from '../../theme/useColors';
import { Input } from './Input';

const BOX = {
  height: 56,
  minWidth: 0,
  padding: '0 16px',
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: 16,
  fontFamily: FAMILIES.regular,
};

export function DateTimeInput({ mode, label, value, onChange, hasError, minuteStep = 1 }) {
  const color = useColors().text;
  return (
    <Input
      label={label}
      // The browser always draws its own placeholder, so the label must stay raised.
      value={value || ' '}
      error={hasError}
      render={({ onFocus, onBlur, onLayout }) => (
        // Paper cuts the label short until it knows the field's width.
        <View onLayout={onLayout}>
          <input
            type={mode}
            aria-label={label}
            value={value}
            step={mode === 'time' ? minuteStep * 60 : undefined}
            onChange={(event) => onChange(event.target.value)}
            onFocus={onFocus}
            onBlur={onBlur}
            style={{ ...BOX, color }}
          />
        </View>
      )}
    />
  );
}
