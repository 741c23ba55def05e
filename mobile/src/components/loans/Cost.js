import { monthName, shiftMonth } from '@companion/rules/loans/months';
import { totalOf } from '@companion/rules/loans/schedule';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMoney';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';
import { Figure } from './Headline';
import { rateInWords } from './words';

/** What a schedule costs. With `firstMonth`, also when it would run. */
export function Cost({ instalments, terms, firstMonth }) {
  const { t } = useTranslation();
  const money = useMoney();
  const first = instalments[0].amount;
  const last = instalments.at(-1).amount;
  const interest = totalOf(instalments, 'interest');

  return (
    <>
      <Figure
        amount={first}
        caption={t(instalments.length > 1 ? 'loans.cost.aMonth' : 'loans.cost.once')}
      />
      <Fact label={t('loans.cost.last')} value={last !== first && money.format(last)} />
      <Fact label={t('loans.cost.rate')} value={rateInWords(terms)} />
      <Fact label={t('loans.cost.interest')} value={interest > 0 && money.format(interest)} />
      <Fact label={t('loans.cost.total')} value={money.format(totalOf(instalments))} />
      {firstMonth ? (
        <>
          <Fact label={t('loans.cost.firstMonth')} value={monthName(firstMonth)} />
          <Fact
            label={t('loans.cost.lastMonth')}
            value={monthName(shiftMonth(firstMonth, instalments.length - 1))}
          />
          <Text variant="caption" tone="quiet">
            {t('loans.cost.ifPaidToday')}
          </Text>
        </>
      ) : null}
    </>
  );
}
