import { StyleSheet } from 'react-native';
import { SwitchRow } from '../ui/SwitchRow';
import { Field } from './Field';

export function SwitchField({ form, name, label, note }) {
  return (
    <Field form={form} name={name}>
      {({ value, onChange }) => (
        <SwitchRow
          title={label}
          detail={note}
          value={value}
          onChange={onChange}
          style={styles.row}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
