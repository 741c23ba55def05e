import { reasonInput } from '@companion/rules/loans/schemas';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '../../hooks/useServerForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Text } from '../ui/Text';

/** Asks why, for a step that takes something back or away. */
export function ReasonSheet({ title, note, send, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: reasonInput,
    defaultValues: { reason: '' },
    send,
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submit={{ label: title, destructive: true }}
      onClose={onClose}
    >
      {note ? <Text variant="detail">{note}</Text> : null}
      <TextField
        form={form}
        name="reason"
        label={t('finance.reason')}
        note={t('finance.reasonNote')}
        multiline
      />
    </FormSheet>
  );
}
