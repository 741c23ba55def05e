import { monthName } from '@companion/rules/loans/months';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { Figure, Headline } from '../loans/Headline';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const TONES = { open: 'neutral', exported: 'warning', confirmed: 'success' };

export function PayrollPill({ status }) {
  const { t } = useTranslation();
  return (
    <View>
      <Pill label={t(`finance.payroll.status.${status}`)} tone={TONES[status]} />
    </View>
  );
}

export function PayrollSummary({ payroll }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { month, status, count, due, total, waitingSkips, obstacle } = payroll;
  return (
    <Card>
      <Headline title={monthName(month)}>
        <PayrollPill status={status} />
      </Headline>
      <Figure amount={total} caption={t('finance.payroll.count', { count })} />
      <Text variant="detail" tone="quiet">
        {obstacle ?? t(`finance.payroll.steps.${status}`)}
      </Text>
      <Notice
        tone="warning"
        message={total < due && t('finance.payroll.short', { amount: money.format(due - total) })}
      />
      <Notice
        tone="warning"
        message={waitingSkips > 0 && t('finance.payroll.skips', { count: waitingSkips })}
      />
    </Card>
  );
}
