import { decimalMarkIn } from '@companion/rules/money/format';
import { useState } from 'react';
import { locale } from '../../device/locale';
import { Field } from '../form/Field';
import { Input } from '../form/Input';

// Rates and multiples are never in the thousands, so either mark can only be the decimal one.
function toDecimal(text) {
  const plain = text.trim().replace(',', '.');
  if (plain === '') return null;
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : text;
}

function DecimalInput({ field: { ref, value, onChange, onBlur }, ...input }) {
  const [typed, setTyped] = useState('');
  const text =
    toDecimal(typed) === value ? typed : String(value ?? '').replace('.', decimalMarkIn(locale));
  function change(changed) {
    setTyped(changed);
    onChange(toDecimal(changed));
  }
  return (
    <Input
      ref={ref}
      value={text}
      onChangeText={change}
      onBlur={onBlur}
      inputMode="decimal"
      {...input}
    />
  );
}

/** A small number that may have decimals, such as a rate. Not for money. */
export function DecimalField({ form, name, label, note }) {
  return (
    <Field form={form} name={name} note={note}>
      {(field, hasError) => <DecimalInput field={field} label={label} error={hasError} />}
    </Field>
  );
}
