import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';

/**
 * A `date` as `YYYY-MM-DD` or a `time` as `HH:mm`, by the office's wall clock; empty is ''.
 * `calendar.instantAt` turns the two into an instant.
 */
export function DateTimeField({ form, name, note, style, ...props }) {
  return (
    <Field form={form} name={name} note={note} style={style}>
      {({ value, onChange, onBlur }, hasError) => (
        <DateTimeInput
          {...props}
          value={value ?? ''}
          hasError={hasError}
          onChange={(chosen) => {
            onChange(chosen);
            onBlur();
          }}
        />
      )}
    </Field>
  );
}
