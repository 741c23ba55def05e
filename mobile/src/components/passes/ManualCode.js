import { lookupInput } from '@companion/rules/passes/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** `typed` is the last try, so that one wrong character does not cost all 32. */
export function ManualCode({ typed, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(lookupInput), defaultValues: { code: typed } });
  const submit = form.handleSubmit(({ code }) => onSubmit(code, form.getValues('code')));
  return (
    <Card title={t('passes.guard.manual')}>
      <TextField
        form={form}
        name="code"
        label={t('passes.fields.code')}
        note={t('passes.guard.manualNote')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => submit()}
      />
      <Button kind="tonal" label={t('passes.guard.lookUp')} onPress={submit} />
    </Card>
  );
}
