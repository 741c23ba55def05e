import { monthName } from '@companion/rules/loans/months';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMoney';
import { useQuery } from '../../hooks/useQuery';
import { skipsQuery } from '../../stores/finance';
import { Card } from '../ui/Card';
import { QueryList } from '../ui/QueryList';
import { Text } from '../ui/Text';
import { Borrower } from './Borrower';

export function SkipList() {
  const { t } = useTranslation();
  const money = useMoney();

  function renderSkip({ loanId, employee, name, month, amount, reason }) {
    const asked = { name, amount: money.format(amount), month: monthName(month) };
    return (
      <Card onPress={() => router.push(`/finance/loans/${loanId}`)}>
        <Borrower employee={employee} detail={t('finance.queue.skip', asked)} />
        <Text variant="detail" numberOfLines={2}>
          {reason}
        </Text>
      </Card>
    );
  }

  return (
    <QueryList
      cards
      query={useQuery(skipsQuery)}
      hint={{ icon: 'calendar-arrow-right', message: t('finance.queue.noSkips') }}
      renderItem={renderSkip}
    />
  );
}
