import { monthName } from '@companion/rules/loans/months';
import { totalOf } from '@companion/rules/loans/schedule';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMoney';
import { Fact } from '../ui/Fact';
import { BalanceCard } from './BalanceCard';
import { rateInWords } from './words';

export function LoanOverview({ loan }) {
  const { t } = useTranslation();
  const money = useMoney();
  const lastMonth = loan.schedule.at(-1)?.month;
  const interest = totalOf(loan.schedule, 'interest');
  return (
    <BalanceCard loan={loan}>
      <Fact
        label={t('loans.cost.lastMonth')}
        value={lastMonth && monthName(lastMonth, 'MMM yyyy')}
      />
      <Fact label={t('loans.cost.rate')} value={rateInWords(loan.terms)} />
      <Fact label={t('loans.loan.interestToCome')} value={interest > 0 && money.format(interest)} />
    </BalanceCard>
  );
}
