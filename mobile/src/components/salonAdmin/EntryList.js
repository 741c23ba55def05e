import { staffInput, treatmentInput } from '@companion/rules/salon/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveEntry } from '../../api/salonAdmin';
import { useServerForm } from '../../hooks/useServerForm';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { weekdayName } from '../salon/words';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { ListSection } from './ListSection';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function shortName(weekday) {
  return weekdayName(weekday, 'EEE');
}

const LISTS = {
  treatments: {
    schema: treatmentInput,
    blank: { name: '', description: '', active: true },
    detailOf: ({ description }) => description,
  },
  staff: {
    schema: staffInput,
    blank: { name: '', weekdays: WEEKDAYS, active: true },
    detailOf: ({ weekdays }) => weekdays.map(shortName).join(', '),
  },
};

function EntrySheet({ service, list, entry: { id, ...defaultValues }, onClose }) {
  const { t } = useTranslation();
  const key = `salon.admin.${list}`;
  const form = useServerForm({
    schema: LISTS[list].schema,
    defaultValues,
    send: (entry, options) => saveEntry({ service, list, id }, entry, options),
    onDone: onClose,
  });

  return (
    <FormSheet form={form} title={id ? defaultValues.name : t(`${key}.add`)} onClose={onClose}>
      <TextField form={form} name="name" label={t('salon.admin.name')} />
      {list === 'staff' ? (
        <ChoiceField
          form={form}
          name="weekdays"
          label={t(`${key}.weekdays`)}
          options={WEEKDAYS.map((value) => ({ value, label: shortName(value) }))}
        />
      ) : (
        <TextField form={form} name="description" label={t(`${key}.description`)} />
      )}
      {id ? (
        <SwitchField
          form={form}
          name="active"
          label={t(`${key}.active`)}
          note={t(`${key}.activeNote`)}
        />
      ) : null}
    </FormSheet>
  );
}

/** A service's `treatments` or `staff`. An entry is retired and not deleted, since visits name it. */
export function EntryList({ service, list, entries }) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  const { blank, detailOf } = LISTS[list];
  return (
    <>
      <ListSection name={list} onAdd={() => setEdited(blank)}>
        {entries.map((entry) => (
          <Row
            key={entry.id}
            title={entry.name}
            detail={detailOf(entry)}
            trailing={
              entry.active ? (
                <Icon name="chevron-right" />
              ) : (
                <Pill label={t('salon.admin.retired')} />
              )
            }
            onPress={() => setEdited(entry)}
          />
        ))}
      </ListSection>
      {edited ? (
        <EntrySheet service={service} list={list} entry={edited} onClose={() => setEdited(null)} />
      ) : null}
    </>
  );
}
