import { SERVICES } from '@companion/rules/salon/booking';
import { closureInput } from '@companion/rules/salon/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { closeDays } from '../../api/frontDesk';
import { useServerForm } from '../../hooks/useServerForm';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { datesOf, useReopening } from '../frontDesk/useReopening';
import { serviceName } from '../salon/words';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { ListSection } from './ListSection';

function ClosureSheet({ service, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: closureInput,
    defaultValues: { services: [service], firstDate: '', lastDate: '', reason: '' },
    send: closeDays,
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={t('salon.admin.closures.add')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="services"
        label={t('salon.service')}
        options={SERVICES.map((value) => ({ value, label: serviceName(value) }))}
      />
      {['firstDate', 'lastDate'].map((name) => (
        <DateTimeField
          key={name}
          form={form}
          name={name}
          mode="date"
          label={t(`salon.admin.closures.${name}`)}
        />
      ))}
      <TextField
        form={form}
        name="reason"
        label={t('salon.desk.reason')}
        note={t('salon.desk.reasonNote')}
      />
      <Notice tone="warning" message={t('salon.admin.closures.effect')} />
    </FormSheet>
  );
}

export function ClosureList({ service, closures }) {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const reopen = useReopening();
  return (
    <>
      <ListSection name="closures" onAdd={() => setAdding(true)}>
        {closures.map((closure) => (
          <Row
            key={closure.id}
            title={datesOf(closure)}
            detail={closure.reason}
            trailing={
              <Button
                kind="text"
                compact
                label={t('salon.desk.reopen')}
                onPress={() => reopen.run(closure)}
              />
            }
          />
        ))}
      </ListSection>
      {isAdding ? <ClosureSheet service={service} onClose={() => setAdding(false)} /> : null}
    </>
  );
}
