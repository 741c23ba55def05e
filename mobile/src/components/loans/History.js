import { OPEN_STATUSES } from '@companion/rules/loans/limits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { useOffice } from '../../hooks/useOffice';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { LoanPill, RequestPill } from './StatusPills';
import { fullDate, joined } from './words';

/** Requests that came to nothing and loans that have ended, newest first. */
export function History({ requests, loans }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { calendar } = useOffice();
  const { items = [], nextCursor } = requests.data ?? {};
  const past = [
    ...items
      .filter(({ status }) => status === 'rejected' || status === 'withdrawn')
      .map((request) => ({
        ...request,
        path: `/loans/requests/${request.id}`,
        Status: RequestPill,
      })),
    ...loans
      .filter(({ status }) => !OPEN_STATUSES.includes(status))
      .map((loan) => ({ ...loan, path: `/loans/${loan.id}`, Status: LoanPill })),
  ].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  if (past.length === 0) return null;

  return (
    <Section title={t('loans.history')}>
      <Card flush>
        {past.map(({ id, name, amount, createdAt, status, path, Status }) => (
          <Row
            key={id}
            title={name}
            detail={joined(money.format(amount), fullDate(calendar.dateOf(createdAt)))}
            trailing={
              <View>
                <Status status={status} />
              </View>
            }
            onPress={() => router.push(path)}
          />
        ))}
        {nextCursor ? (
          <Row tone="link" title={t('loans.earlier')} onPress={requests.loadMore} />
        ) : null}
      </Card>
    </Section>
  );
}
