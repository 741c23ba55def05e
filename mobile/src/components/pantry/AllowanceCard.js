import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { allowanceQuery } from '../../stores/pantry';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function AllowanceCard() {
  const { t } = useTranslation();
  const weekStart = useOffice().calendar.weekOf(useNow()).start;
  return (
    <Loaded query={useQuery(allowanceQuery, { weekStart })}>
      {({ limitPoints: limit, usedPoints }) => (
        <Card title={t('pantry.remaining', { left: Math.max(0, limit - usedPoints), limit })}>
          <ProgressBar value={limit - usedPoints} max={limit} />
          <Text variant="caption" tone="quiet">
            {t('pantry.refreshes')}
          </Text>
        </Card>
      )}
    </Loaded>
  );
}
