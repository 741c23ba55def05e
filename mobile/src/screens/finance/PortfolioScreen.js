import { monthName } from '@companion/rules/loans/months';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart';
import { Screen } from '../../components/layout/Screen';
import { Figure } from '../../components/loans/Headline';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { useMoney } from '../../hooks/useMoney';
import { useQuery } from '../../hooks/useQuery';
import { portfolioQuery } from '../../stores/finance';

function Chart({ title, bars, ...chart }) {
  const money = useMoney();
  if (bars.length === 0) return null;
  return (
    <Card title={title}>
      <BarChart
        label={title}
        bars={bars.map(([label, value]) => ({ label, value, text: money.format(value) }))}
        {...chart}
      />
    </Card>
  );
}

function Portfolio({ portfolio }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { outstanding, count, awaitingPayout, owedByLeavers, products, months } = portfolio;
  const byMonth = (key) => months.map((row) => [monthName(row.month), row[key]]);
  return (
    <>
      <Card>
        <Figure amount={outstanding} caption={t('finance.portfolio.across', { count })} />
        <Fact label={t('finance.portfolio.awaitingPayout')} value={money.format(awaitingPayout)} />
        <Fact label={t('finance.portfolio.leavers')} value={money.format(owedByLeavers)} />
      </Card>
      {count === 0 ? <Hint icon="chart-bar" message={t('finance.portfolio.empty')} /> : null}
      <Chart
        title={t('finance.portfolio.byProduct')}
        bars={products.map((product) => [product.name, product.outstanding])}
      />
      <Chart title={t('finance.portfolio.due')} bars={byMonth('due')} tone="success" />
      <Chart
        title={t('finance.portfolio.after')}
        bars={byMonth('outstandingAfter')}
        max={outstanding}
      />
    </>
  );
}

export function PortfolioScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('finance.pages.portfolio.name')}>
      <Loaded query={useQuery(portfolioQuery)}>
        {(portfolio) => <Portfolio portfolio={portfolio} />}
      </Loaded>
    </Screen>
  );
}
