import { hasStarted } from '@companion/rules/salon/booking';
import { slotForm } from '@companion/rules/salon/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addExtraSlot, removeExtraSlot } from '../../api/salonAdmin';
import { useAction } from '../../hooks/useAction';
import { useOffice } from '../../hooks/useOffice';
import { useServerForm } from '../../hooks/useServerForm';
import { serverNow } from '../../stores/account';
import { confirm } from '../../stores/overlays';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { CapacitySheet } from '../frontDesk/CapacitySheet';
import { dotted, optionsOf } from '../salon/words';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { TimePair } from './TimePair';
import { ListSection } from './ListSection';

function ExtraSlotSheet({ service, staff, onClose }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const toSlot = ({ date, start, end, ...rest }) => ({
    ...rest,
    service,
    start: calendar.instantAt(date, start),
    end: calendar.instantAt(date, end),
  });
  const isAhead = (values) =>
    !slotForm.safeParse(values).success || !hasStarted(toSlot(values), serverNow());
  const form = useServerForm({
    schema: slotForm.refine(isAhead, { path: ['start'], message: t('salon.admin.extras.past') }),
    defaultValues: {
      date: calendar.dateOf(serverNow()),
      start: '',
      end: '',
      capacity: 1,
      staffIds: [],
    },
    send: (values, options) => addExtraSlot(toSlot(values), options),
    onDone: onClose,
  });

  return (
    <FormSheet form={form} title={t('salon.admin.extras.add')} onClose={onClose}>
      <DateTimeField form={form} name="date" mode="date" label={t('salon.admin.extras.date')} />
      <TimePair
        form={form}
        fields={['start', 'end'].map((name) => [name, t(`salon.admin.${name}`)])}
      />
      <TextField numeric form={form} name="capacity" label={t('salon.admin.seats')} />
      {staff.length > 0 ? (
        <ChoiceField
          form={form}
          name="staffIds"
          label={t('salon.admin.staff.title')}
          options={optionsOf(staff)}
        />
      ) : null}
    </FormSheet>
  );
}

export function ExtraSlotList({ service, slots, staff }) {
  const { t } = useTranslation();
  const { calendar, dayName, timeRange } = useOffice();
  const [isAdding, setAdding] = useState(false);
  const [resized, setResized] = useState(null);
  const whenOf = (slot) => `${dayName(calendar.dateOf(slot.start))}, ${timeRange(slot)}`;
  const remove = useAction(async (slot, options) => {
    const isSure = await confirm({
      title: t('salon.admin.extras.removeTitle'),
      message: whenOf(slot),
      confirmLabel: t('actions.remove'),
      destructive: true,
    });
    if (isSure) await removeExtraSlot(slot.id, options);
  });

  return (
    <>
      <ListSection name="extras" onAdd={() => setAdding(true)}>
        {slots.map((slot) => (
          <Row
            key={slot.id}
            title={whenOf(slot)}
            detail={dotted(
              t('salon.desk.seats', slot),
              slot.closedReason && t('salon.slot.closed'),
            )}
            trailing={
              <>
                <IconButton
                  icon="seat-outline"
                  label={t('salon.desk.resize', { time: whenOf(slot) })}
                  onPress={() => setResized(slot)}
                />
                <IconButton
                  icon="trash-can-outline"
                  label={t('salon.admin.extras.remove', { when: whenOf(slot) })}
                  onPress={() => remove.run(slot)}
                />
              </>
            }
          />
        ))}
      </ListSection>
      {isAdding ? (
        <ExtraSlotSheet
          service={service}
          staff={staff.filter(({ active }) => active)}
          onClose={() => setAdding(false)}
        />
      ) : null}
      {resized ? <CapacitySheet slot={resized} onClose={() => setResized(null)} /> : null}
    </>
  );
}
