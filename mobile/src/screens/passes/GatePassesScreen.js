import { useTranslation } from 'react-i18next';
import { OwnPassList } from '../../components/passes/OwnPassList';
import { useOffice } from '../../hooks/useOffice';

export function GatePassesScreen() {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const describe = ({ exitAt, type, reason }) => ({
    title: dayAndTime(exitAt),
    detail: `${t(`passes.types.${type}`)} · ${reason}`,
  });
  return <OwnPassList kind="gate" describe={describe} />;
}
