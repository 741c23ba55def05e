import { weeklyCapInput } from '@companion/rules/salon/schemas';
import { useTranslation } from 'react-i18next';
import { saveWeeklyCap } from '../../api/salonAdmin';
import { useServerForm } from '../../hooks/useServerForm';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';

const CAPS = [1, 2, 3, 4, 5, 6];

export function WeeklyCapSheet({ service, weeklyCap, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: weeklyCapInput,
    defaultValues: { weeklyCap },
    send: (cap, options) => saveWeeklyCap(service, cap, options),
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={t('salon.admin.cap.title')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="weeklyCap"
        label={t('salon.admin.cap.label')}
        note={t('salon.admin.cap.note')}
        options={[
          { value: null, label: t('salon.admin.cap.off') },
          ...CAPS.map((value) => ({ value, label: String(value) })),
        ]}
      />
    </FormSheet>
  );
}
