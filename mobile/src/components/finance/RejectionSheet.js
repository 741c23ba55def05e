import { rejectionInput } from '@companion/rules/loans/schemas';
import { useTranslation } from 'react-i18next';
import { rejectRequest } from '../../api/finance';
import { useServerForm } from '../../hooks/useServerForm';
import { FormSheet } from '../form/FormSheet';
import { MoneyField } from '../form/MoneyField';
import { TextField } from '../form/TextField';
import { Text } from '../ui/Text';

export function RejectionSheet({ request, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: rejectionInput,
    defaultValues: { reason: '', suggestedAmount: null, suggestedMonths: null },
    send: (rejection, options) => rejectRequest(request.id, rejection, options),
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('finance.request.rejectTitle')}
      submit={{ label: t('finance.reject'), destructive: true }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('finance.reason')}
        note={t('finance.reasonNote')}
        multiline
      />
      <Text variant="detail">{t('finance.request.suggestion')}</Text>
      <MoneyField form={form} name="suggestedAmount" label={t('finance.request.suggestedAmount')} />
      <TextField
        form={form}
        name="suggestedMonths"
        numeric
        label={t('finance.request.suggestedMonths')}
      />
    </FormSheet>
  );
}
