import { MAX_QUESTIONS, QUESTION_KINDS, hasOptions } from '@companion/rules/updates/questions';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export const BLANK_QUESTION = { kind: 'single', text: '', options: '' };

function QuestionCard({ form, index, onRemove }) {
  const { t } = useTranslation();
  const name = `questions.${index}`;
  const number = index + 1;
  const kind = useWatch({ control: form.control, name: `${name}.kind` });
  const kinds = QUESTION_KINDS.map((value) => ({ value, label: t(`updates.kinds.${value}`) }));

  return (
    <Card>
      <TextField
        form={form}
        name={`${name}.text`}
        label={t('updates.manage.question', { number })}
      />
      <ChoiceField
        form={form}
        name={`${name}.kind`}
        label={t('updates.manage.kind')}
        options={kinds}
      />
      {hasOptions(kind) ? (
        <TextField
          form={form}
          name={`${name}.options`}
          label={t('updates.manage.options', { number })}
          note={t('updates.manage.optionsNote')}
          multiline
        />
      ) : null}
      {onRemove ? (
        <Button
          kind="text"
          destructive
          label={t('updates.manage.removeQuestion', { number })}
          onPress={onRemove}
        />
      ) : null}
    </Card>
  );
}

export function QuestionsEditor({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'questions' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <QuestionCard
          key={id}
          form={form}
          index={index}
          onRemove={fields.length > 1 && (() => remove(index))}
        />
      ))}
      <Button
        kind="tonal"
        icon="plus"
        label={t('updates.manage.addQuestion')}
        disabled={fields.length >= MAX_QUESTIONS}
        onPress={() => append(BLANK_QUESTION)}
      />
    </>
  );
}
