import { capacityInput } from '@companion/rules/salon/schemas';
import { useTranslation } from 'react-i18next';
import { resizeSlot } from '../../api/salonAdmin';
import { useOffice } from '../../hooks/useOffice';
import { useServerForm } from '../../hooks/useServerForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

export function CapacitySheet({ slot, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: capacityInput,
    defaultValues: { capacity: slot.capacity },
    send: (size, options) => resizeSlot(slot.id, size, options),
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={useOffice().dayAndTime(slot.start)} onClose={onClose}>
      <TextField
        numeric
        form={form}
        name="capacity"
        label={t('salon.admin.seats')}
        note={t('salon.desk.seatsNote')}
      />
    </FormSheet>
  );
}
