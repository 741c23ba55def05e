import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

const TONES = { attended: 'success', no_show: 'error' };

export function OutcomePill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`salon.outcomes.${status}`)} tone={TONES[status]} />;
}
