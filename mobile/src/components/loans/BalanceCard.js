import { monthName } from '@companion/rules/loans/months';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMoney';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Figure, Headline } from './Headline';
import { LoanPill } from './StatusPills';

/** Where a loan stands. Children add facts beneath. */
export function BalanceCard({ loan, onPress, children }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { amount, balance, status, next } = loan;
  const isUnpaid = status === 'approved';
  const progress = t(status === 'writtenOff' ? 'loans.loan.cleared' : 'loans.loan.repaid', {
    repaid: money.format(amount - balance),
    amount: money.format(amount),
  });

  return (
    <Card onPress={onPress}>
      <Headline title={loan.name}>
        <LoanPill status={status} />
      </Headline>
      <Figure
        amount={isUnpaid ? amount : balance}
        caption={t(isUnpaid ? 'loans.loan.toBePaid' : 'loans.loan.left')}
      />
      {isUnpaid || status === 'cancelled' ? null : (
        <>
          <ProgressBar
            value={amount - balance}
            max={amount}
            tone="success"
            height={10}
            label={onPress ? undefined : progress}
          />
          <Text variant="caption" tone="quiet">
            {progress}
          </Text>
        </>
      )}
      <Fact
        label={t('loans.loan.next')}
        value={
          next &&
          t('loans.loan.nextValue', {
            amount: money.format(next.amount),
            month: monthName(next.month, 'MMM yyyy'),
          })
        }
      />
      {children}
    </Card>
  );
}
