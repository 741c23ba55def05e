import { monthName } from '@companion/rules/loans/months';
import { skipInput } from '@companion/rules/loans/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToSkip } from '../../api/loans';
import { useServerForm } from '../../hooks/useServerForm';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

const MONTHS_OFFERED = 6;

export function skippableMonths({ status, schedule, skips, monthWithPayroll }) {
  if (status !== 'active' || skips.some((skip) => skip.status === 'submitted')) return [];
  const months = schedule.map((row) => row.month).filter((month) => month !== monthWithPayroll);
  return months.slice(0, MONTHS_OFFERED);
}

export function SkipSheet({ loan, onClose }) {
  const { t } = useTranslation();
  const [months] = useState(skippableMonths(loan));
  const form = useServerForm({
    schema: skipInput,
    defaultValues: { month: months[0], reason: '' },
    send: (skip, options) => askToSkip(loan.id, skip, options),
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('loans.skip.ask')}
      submit={{ label: t('loans.form.send') }}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="month"
        label={t('loans.skip.month')}
        note={t('loans.skip.note')}
        options={months.map((month) => ({ value: month, label: monthName(month, 'MMM yyyy') }))}
      />
      <TextField form={form} name="reason" label={t('loans.form.reason')} multiline />
    </FormSheet>
  );
}
