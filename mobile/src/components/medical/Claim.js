import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { useOffice } from '../../hooks/useOffice';
import { MediaList } from '../media/MediaList';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const TONES = { submitted: 'warning', approved: 'success', rejected: 'error' };

/** In benefits' lists a claim also has its `employee`, who then leads the card. */
export function ClaimCard({ claim, onPress }) {
  const { t } = useTranslation();
  const { format } = useMoney();
  const { dayName } = useOffice();
  const { employee, memberName, amount, serviceDate, status } = claim;
  return (
    <Card onPress={onPress} style={styles.card}>
      {employee ? <Avatar of={employee} size={40} /> : null}
      <View style={styles.words}>
        <Text weight="bold">{format(amount)}</Text>
        <Text variant="detail" tone="quiet">
          {`${employee?.name ?? memberName} · ${dayName(serviceDate)}`}
        </Text>
      </View>
      <Pill label={t(`medical.statuses.${status}`)} tone={TONES[status]} />
    </Card>
  );
}

export function ClaimDetails({ claim }) {
  const { t } = useTranslation();
  const { format } = useMoney();
  const { dayName, dayAndTime } = useOffice();
  const { memberName, amount, serviceDate, status, comment, createdAt, decidedAt } = claim;
  return (
    <>
      <Fact label={t('medical.amount')} value={format(amount)} />
      <Fact label={t('medical.member')} value={memberName} />
      <Fact label={t('medical.serviceDate')} value={dayName(serviceDate)} />
      <Fact label={t('medical.statuses.submitted')} value={dayAndTime(createdAt)} />
      <Fact
        label={t(`medical.statuses.${status}`)}
        value={decidedAt && dayAndTime(decidedAt)}
        tone={TONES[status]}
      />
      <Notice tone="neutral" icon="comment-text-outline" message={comment} />
      <MediaList items={claim.receipts} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  words: { flex: 1 },
});
