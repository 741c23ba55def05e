import { reasonInput } from '@companion/rules/salon/schemas';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '../../hooks/useServerForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Notice } from '../ui/Notice';

/** Asks why `slots` are closing, and says how many bookings that cancels. */
export function ClosingSheet({ title, slots, send, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: reasonInput,
    defaultValues: { reason: '' },
    send,
    onDone: onClose,
  });
  const count = slots
    .flatMap(({ bookings }) => bookings)
    .filter(({ status }) => status === 'booked').length;

  return (
    <FormSheet
      form={form}
      title={title}
      submit={{ label: t('salon.desk.closeSubmit'), destructive: true }}
      onClose={onClose}
    >
      <Notice
        tone={count > 0 ? 'warning' : 'neutral'}
        message={t('salon.desk.closeEffect', { count })}
      />
      <TextField
        form={form}
        name="reason"
        label={t('salon.desk.reason')}
        note={t('salon.desk.reasonNote')}
      />
    </FormSheet>
  );
}
