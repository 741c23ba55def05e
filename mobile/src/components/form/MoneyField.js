import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { useMoney } from '../../hooks/useMoney';
import { Field } from './Field';
import { Input } from './Input';

/** The form's value is whole minor units, null while empty, or the text while it is no amount. */
export function MoneyField({ form, name, note, style, ...props }) {
  const { t } = useTranslation();
  const money = useMoney();
  const value = useWatch({ control: form.control, name });
  const [typed, setTyped] = useState({ text: '', value: null });

  function valueOf(text) {
    return text.trim() === '' ? null : (money.parse(text).amount ?? text);
  }

  // What was typed stays as typed, until something else sets the value.
  const written = typeof value === 'number' ? money.plain(value) : (value ?? '');
  const text = typed.value === value ? typed.text : written;
  const { problem } = typeof value === 'string' && value ? money.parse(value) : {};
  const reason =
    problem &&
    t(`imports.amounts.${problem}`, { count: money.digits, example: money.plain(125000) });

  return (
    <Field form={form} name={name} note={note} reason={reason} style={style}>
      {({ ref, onChange, onBlur }, hasError) => (
        <Input
          ref={ref}
          value={text}
          onChangeText={(changed) => {
            setTyped({ text: changed, value: valueOf(changed) });
            onChange(valueOf(changed));
          }}
          onBlur={onBlur}
          error={hasError}
          inputMode={money.digits > 0 ? 'decimal' : 'numeric'}
          right={<TextInput.Affix text={money.sign} />}
          {...props}
        />
      )}
    </Field>
  );
}
