import { stageOf } from '@companion/rules/rooms/times';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Pill } from '../ui/Pill';

const TONES = { upcoming: 'info', running: 'success', released: 'warning' };

export function StagePill({ booking }) {
  const { t } = useTranslation();
  const stage = stageOf(booking, useNow());
  return <Pill label={t(`rooms.stage.${stage}`)} tone={TONES[stage]} />;
}
