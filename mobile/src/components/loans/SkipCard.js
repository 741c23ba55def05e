import { monthName } from '@companion/rules/loans/months';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Headline } from './Headline';
import { RequestPill } from './StatusPills';

/** A request to skip a month. Children are finance's buttons. */
export function SkipCard({ skip, children }) {
  const { t } = useTranslation();
  const { month, status, reason, comment } = skip;
  const outcome =
    status === 'lapsed' ? t('loans.skip.lapsed') : comment && t('loans.skip.answer', { comment });
  return (
    <Card>
      <Headline title={t('loans.skip.title', { month: monthName(month) })}>
        <RequestPill status={status} />
      </Headline>
      <Text variant="detail">{reason}</Text>
      {outcome ? (
        <Text variant="detail" tone="quiet">
          {outcome}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
