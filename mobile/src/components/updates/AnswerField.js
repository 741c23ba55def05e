import { RATINGS } from '@companion/rules/updates/questions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '../form/ChoiceField';
import { Field } from '../form/Field';
import { TextField } from '../form/TextField';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

// Rows, not chips: an option may be a whole sentence.
function Options({ question: { kind, text, options }, value, onChange }) {
  const isMultiple = kind === 'multiple';
  const [on, off] = isMultiple
    ? ['checkbox-marked', 'checkbox-blank-outline']
    : ['radiobox-marked', 'radiobox-blank'];
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={text}>
      {options.map((option) => {
        const checked = [value].flat().includes(option);
        const toggled = () =>
          options.filter((other) => (other === option ? !checked : value.includes(other)));
        return (
          <Tap
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={checked}
            onPress={() => onChange(isMultiple ? toggled() : option)}
            style={styles.row}
          >
            <Icon name={checked ? on : off} size={24} tone={checked ? 'link' : 'quiet'} />
            <Text style={styles.option}>{option}</Text>
          </Tap>
        );
      })}
    </View>
  );
}

export function AnswerField({ form, question }) {
  const { t } = useTranslation();
  const { id, kind, text } = question;
  const field = { form, name: `answers.${id}` };

  if (kind === 'text')
    return <TextField {...field} label={t('updates.yourAnswer')} aria-label={text} multiline />;
  const guide = t(`updates.guides.${kind}`);
  if (kind === 'rating') {
    return (
      <ChoiceField
        {...field}
        label={guide}
        options={RATINGS.map((value) => ({ value, label: String(value) }))}
      />
    );
  }
  return (
    <Field {...field} heading={guide}>
      {({ value, onChange }) => <Options question={question} value={value} onChange={onChange} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44 },
  option: { flex: 1 },
});
