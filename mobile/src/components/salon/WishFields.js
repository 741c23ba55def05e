import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { optionsOf } from './words';

/** The treatment, staff member and note of a booking. `takenIds` cannot be chosen. */
export function WishFields({ form, slot, treatments, staff, takenIds = slot.busyStaffIds }) {
  const { t } = useTranslation();
  const treatmentId = useWatch({ control: form.control, name: 'treatmentId' });
  const working = staff
    .filter(({ id }) => slot.staffIds.includes(id))
    .map(({ id, name }) => {
      const disabled = takenIds.includes(id);
      return { value: id, disabled, label: disabled ? t('salon.wishes.taken', { name }) : name };
    });

  return (
    <>
      {treatments.length > 0 ? (
        <ChoiceField
          form={form}
          name="treatmentId"
          label={t('salon.wishes.treatment')}
          note={treatments.find(({ id }) => id === treatmentId)?.description || undefined}
          options={optionsOf(treatments)}
        />
      ) : null}
      {working.length > 0 ? (
        <ChoiceField
          form={form}
          name="preferredStaffId"
          label={t('salon.wishes.staff')}
          options={[{ value: null, label: t('salon.wishes.anyone') }, ...working]}
        />
      ) : null}
      <TextField form={form} name="note" label={t('salon.wishes.note')} />
    </>
  );
}
