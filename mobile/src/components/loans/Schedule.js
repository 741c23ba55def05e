import { monthName } from '@companion/rules/loans/months';
import { startingIn } from '@companion/rules/loans/repayment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMoney';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { joined } from './words';

const FIRST_ROWS = 4;

/** What is still to be deducted, month by month. */
export function Schedule({ loan: { schedule, expectedFirstMonth, monthWithPayroll } }) {
  const { t } = useTranslation();
  const money = useMoney();
  const [isWhole, setWhole] = useState(false);
  if (schedule.length === 0) return null;
  const rows = expectedFirstMonth ? startingIn(expectedFirstMonth, schedule) : schedule;
  const shown = isWhole || rows.length <= FIRST_ROWS + 1 ? rows : rows.slice(0, FIRST_ROWS);

  function detailOf({ month, principal, interest, moved }) {
    const parts = { principal: money.format(principal), interest: money.format(interest) };
    return joined(
      interest > 0 && t('loans.schedule.split', parts),
      moved && t('loans.schedule.moved'),
      month === monthWithPayroll && t('loans.schedule.withPayroll'),
    );
  }

  return (
    <Section
      title={t('loans.schedule.title')}
      note={expectedFirstMonth && t('loans.cost.ifPaidToday')}
    >
      <Card flush>
        {shown.map((row) => (
          <Row
            key={row.month}
            title={monthName(row.month)}
            detail={detailOf(row)}
            trailing={<Text weight="medium">{money.format(row.amount)}</Text>}
          />
        ))}
        {shown === rows ? null : (
          <Row
            tone="link"
            title={t('loans.schedule.showAll', { count: rows.length })}
            onPress={() => setWhole(true)}
          />
        )}
      </Card>
    </Section>
  );
}
