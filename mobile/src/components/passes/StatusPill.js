import { statusAt } from '@companion/rules/passes/status';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Pill } from '../ui/Pill';

const TONES = { pending: 'warning', approved: 'success', active: 'success', rejected: 'error' };

export function StatusPill({ pass }) {
  const { t } = useTranslation();
  const status = statusAt(pass, useNow());
  return <Pill label={t(`passes.statuses.${status}`)} tone={TONES[status]} />;
}
