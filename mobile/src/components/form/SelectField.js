import { matcherFor } from '@companion/rules/common/fold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Field } from './Field';
import { PickerBox } from './PickerBox';

function Options({ options, value, onChoose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  return (
    <>
      <SearchField label={t('actions.search')} value={query} onChange={setQuery} />
      <QueryList
        query={{ data: { items: options.filter(({ label }) => matches(label)) } }}
        hint={{ message: t('states.noMatches', { query }) }}
        keyExtractor={(option) => String(option.value)}
        onRefresh={undefined}
        renderItem={(option) => (
          <Row
            title={option.label}
            trailing={option.value === value && <Icon name="check" tone="link" />}
            onPress={() => onChoose(option.value)}
          />
        )}
      />
    </>
  );
}

/** One of many `{ value, label }` options, from a sheet with a search. */
export function SelectField({ form, name, label, note, options, disabled }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Field form={form} name={name} note={note}>
      {({ value, onChange }, hasError) => (
        <>
          <PickerBox
            label={label}
            text={options.find((option) => option.value === value)?.label ?? value ?? ''}
            icon="menu-down"
            hasError={hasError}
            disabled={disabled}
            onPress={() => setOpen(true)}
          />
          {isOpen ? (
            <Sheet tall title={label} onClose={() => setOpen(false)}>
              <Options
                options={options}
                value={value}
                onChoose={(chosen) => {
                  onChange(chosen);
                  setOpen(false);
                }}
              />
            </Sheet>
          ) : null}
        </>
      )}
    </Field>
  );
}
