import { monthName } from '@companion/rules/loans/months';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PayrollPill } from '../../components/finance/PayrollSummary';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { useQuery } from '../../hooks/useQuery';
import { payrollMonthsQuery } from '../../stores/finance';

export function PayrollMonthsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('finance.pages.payroll.name')}>
      <Loaded query={useQuery(payrollMonthsQuery)}>
        {({ items }) => (
          <Card flush>
            {items.map(({ month, status }) => (
              <Row
                key={month}
                title={monthName(month)}
                trailing={
                  <>
                    <PayrollPill status={status} />
                    <Icon name="chevron-right" />
                  </>
                }
                onPress={() => router.push(`/finance/payroll/${month}`)}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
