import { MAX_BREAKS } from '@companion/rules/salon/template';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchField } from '../form/SwitchField';
import { weekdayName } from '../salon/words';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TimePair } from './TimePair';

export function DayFields({ form }) {
  const { t } = useTranslation();
  const days = useWatch({ control: form.control, name: 'days' });

  function copyFirstDay() {
    const first = days.find(({ isOpen }) => isOpen);
    for (const [index, { isOpen }] of days.entries()) {
      for (const name of isOpen ? ['opensAt', 'closesAt'] : []) {
        form.setValue(`days.${index}.${name}`, first[name], {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    }
  }

  const firstOpen = days.findIndex(({ isOpen }) => isOpen);
  return (
    <Card title={t('salon.admin.hours.days')}>
      {days.map(({ isOpen }, index) => (
        <View key={index} role="group" aria-label={weekdayName(index + 1)}>
          <SwitchField form={form} name={`days.${index}.isOpen`} label={weekdayName(index + 1)} />
          {isOpen || form.formState.errors.days?.[index] ? (
            <TimePair
              form={form}
              fields={['opensAt', 'closesAt'].map((name) => [
                `days.${index}.${name}`,
                t(`salon.admin.hours.${name}`),
              ])}
            />
          ) : null}
          {index === firstOpen ? (
            <Button kind="text" label={t('salon.admin.hours.copy')} onPress={copyFirstDay} />
          ) : null}
        </View>
      ))}
    </Card>
  );
}

export function BreakFields({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'breaks' });
  return (
    <Card title={t('salon.admin.hours.breaks')}>
      {fields.map(({ id }, index) => (
        <View key={id}>
          <TimePair
            form={form}
            fields={['start', 'end'].map((name) => [
              `breaks.${index}.${name}`,
              t(`salon.admin.${name}`),
            ])}
          />
          <Button
            kind="text"
            destructive
            label={t('salon.admin.hours.removeBreak')}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <Button
        kind="outlined"
        label={t('salon.admin.hours.addBreak')}
        disabled={fields.length >= MAX_BREAKS}
        onPress={() => append({ start: '13:00', end: '14:00' })}
      />
    </Card>
  );
}
