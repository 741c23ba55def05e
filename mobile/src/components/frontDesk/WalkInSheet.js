import { visitDetails } from '@companion/rules/salon/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { bookWalkIn } from '../../api/frontDesk';
import { useOffice } from '../../hooks/useOffice';
import { useServerForm } from '../../hooks/useServerForm';
import { showToast } from '../../stores/overlays';
import { PeoplePicker } from '../directory/PeoplePicker';
import { FormSheet } from '../form/FormSheet';
import { WishFields } from '../salon/WishFields';
import { Sheet } from '../ui/Sheet';

function Details({ person, slot, treatments, staff, onClose }) {
  const { t } = useTranslation();
  const words = { name: person.name, time: useOffice().calendar.timeOf(slot.start) };
  const form = useServerForm({
    schema: visitDetails,
    defaultValues: { treatmentId: treatments[0]?.id ?? null, preferredStaffId: null, note: '' },
    send: (wishes, options) =>
      bookWalkIn({ ...wishes, slotId: slot.id, employeeId: person.id }, options),
    onDone() {
      showToast(t('salon.desk.walkInDone', words));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('salon.desk.walkInFor', words)}
      submit={{ label: t('salon.desk.walkInSubmit') }}
      onClose={onClose}
    >
      <WishFields form={form} slot={slot} treatments={treatments} staff={staff} />
    </FormSheet>
  );
}

/** First who, then what. */
export function WalkInSheet(props) {
  const { t } = useTranslation();
  const time = useOffice().calendar.timeOf(props.slot.start);
  const [person, setPerson] = useState(null);
  if (person) return <Details {...props} person={person} />;
  return (
    <Sheet tall title={t('salon.desk.walkIn', { time })} onClose={props.onClose}>
      <PeoplePicker onPick={setPerson} />
    </Sheet>
  );
}
