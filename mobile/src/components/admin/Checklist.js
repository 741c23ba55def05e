import { SET_UP_STEPS } from '@companion/rules/office/setUp';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { checklistQuery } from '../../stores/admin';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

// An office may never have a salon or a canteen, so only these keep the list open.
const ESSENTIAL = ['office', 'people', 'features'];

function Step({ step: { key, isDone } }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={isDone ? 'success' : 'outline'}
          label={t(isDone ? 'staff.checklist.done' : 'staff.checklist.toDo')}
        />
      }
      title={t(`staff.checklist.steps.${key}`)}
      tone={isDone ? 'quiet' : 'text'}
      trailing={<Icon name="chevron-right" />}
      onPress={() => router.push(SET_UP_STEPS[key])}
    />
  );
}

export function Checklist() {
  const { t } = useTranslation();
  const steps = useFreshQuery(checklistQuery).data?.items ?? [];
  const [choice, setChoice] = useState(null);
  const left = steps.filter(({ isDone }) => !isDone);
  if (left.length === 0) return null;

  const isOpen = choice ?? left.some(({ key }) => ESSENTIAL.includes(key));
  return (
    <Section
      title={t('staff.checklist.title')}
      note={t('staff.checklist.progress', { done: steps.length - left.length, all: steps.length })}
      action={{
        label: t(isOpen ? 'staff.checklist.hide' : 'staff.checklist.show'),
        onPress: () => setChoice(!isOpen),
      }}
    >
      {isOpen ? (
        <Card flush>
          {steps.map((step) => (
            <Step key={step.key} step={step} />
          ))}
        </Card>
      ) : null}
    </Section>
  );
}
