import { Field } from './Field';
import { Input } from './Input';

// Text that is not a number is kept as typed, so that the schema can say what is wrong with it.
function toNumber(text) {
  if (text.trim() === '') return null;
  return /^\d{1,15}$/.test(text.trim()) ? Number(text) : text;
}

/** With `numeric`, the form's value is a whole number, or null while empty. */
export function TextField({ form, name, note, numeric, style, ...props }) {
  return (
    <Field form={form} name={name} note={note} style={style}>
      {({ ref, value, onChange, onBlur }, hasError) => (
        <Input
          ref={ref}
          value={String(value ?? '')}
          onChangeText={(text) => onChange(numeric ? toNumber(text) : text)}
          onBlur={onBlur}
          error={hasError}
          inputMode={numeric ? 'numeric' : undefined}
          {...props}
        />
      )}
    </Field>
  );
}
