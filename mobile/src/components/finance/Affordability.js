import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { fullDate } from '../loans/words';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** How much of the monthly limit a request would use, together with what is already deducted. */
export function PayShare({ affordability: { netPay, cap, capPercent, committed, instalment } }) {
  const { t } = useTranslation();
  const monthly = committed + instalment;
  // Rounded up, so that a share above the limit never reads as the limit itself.
  const percent = Math.ceil((monthly * 1000) / netPay) / 10;
  return (
    <>
      <ProgressBar value={monthly} max={cap} tone={monthly > cap ? 'error' : 'link'} />
      <Text variant="detail">{t('finance.affordability.share', { percent, cap: capPercent })}</Text>
    </>
  );
}

export function Owed({ amount, ...text }) {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <Text {...text}>
      {amount > 0
        ? t('finance.affordability.owes', { amount: money.format(amount) })
        : t('finance.affordability.owesNothing')}
    </Text>
  );
}

export function Affordability({ affordability }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { problem, hireDate, contractEnd, owed, openLoans } = affordability;
  return (
    <Card title={t('finance.affordability.title')}>
      <Notice
        tone="error"
        message={problem && t('finance.affordability.problem', { message: problem })}
      />
      <PayShare affordability={affordability} />
      {['netPay', 'cap', 'committed', 'instalment'].map((key) => (
        <Fact
          key={key}
          label={t(`finance.affordability.${key}`)}
          value={money.format(affordability[key])}
        />
      ))}
      <Fact label={t('finance.pay.hireDate')} value={fullDate(hireDate)} />
      <Fact label={t('finance.pay.contractEnd')} value={contractEnd && fullDate(contractEnd)} />
      <Owed amount={owed} weight="bold" />
      {openLoans.map((loan) => (
        <Row
          key={loan.id}
          tone="link"
          title={loan.name}
          trailing={<Text weight="medium">{money.format(loan.owed)}</Text>}
          onPress={() => router.push(`/finance/loans/${loan.id}`)}
          style={styles.loan}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ loan: { paddingHorizontal: 0 } });
