import { Chips } from '../ui/Chips';
import { Field } from './Field';

/** A few options as chips; several may be chosen when the form's value is an array. */
export function ChoiceField({ form, name, label, note, options }) {
  return (
    <Field form={form} name={name} heading={label} note={note}>
      {({ value, onChange }) => (
        <Chips label={label} options={options} value={value} onChange={onChange} />
      )}
    </Field>
  );
}
