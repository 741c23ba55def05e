import { describeLines } from '@companion/rules/pantry/orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const TONES = { placed: 'warning', accepted: 'info', preparing: 'info', delivered: 'success' };

export function OrderCard({ order, children }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const facts = [
    order.employeeName,
    order.deskLocation,
    dayAndTime(order.createdAt),
    t('pantry.points', { count: order.totalPoints }),
  ];
  return (
    <Card>
      <View style={styles.top}>
        <Text variant="title" style={styles.lines}>
          {describeLines(order.items)}
        </Text>
        <Pill tone={TONES[order.status]} label={t(`pantry.statuses.${order.status}`)} />
      </View>
      <Text variant="detail" tone="quiet">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Notice tone="neutral" message={order.comment} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  lines: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
