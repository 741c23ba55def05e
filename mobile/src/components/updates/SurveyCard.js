import { surveyState } from '@companion/rules/updates/questions';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

const TONES = { open: 'info', answered: 'success', scheduled: 'warning' };

export function SurveyCard({ survey, detail, onPress }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const now = useNow();
  const state = survey.submittedAt ? 'answered' : surveyState(survey, now);
  const timing = {
    scheduled: t('updates.opens', { when: dayAndTime(survey.opensAt) }),
    open: survey.closesAt && t('updates.closes', { when: dayAndTime(survey.closesAt) }),
  }[state];

  return (
    <Card flush>
      <Row
        icon="poll"
        title={survey.title}
        detail={[detail, timing].filter(Boolean).join(' · ')}
        trailing={<Pill tone={TONES[state]} label={t(`updates.states.${state}`)} />}
        onPress={onPress}
      />
    </Card>
  );
}
