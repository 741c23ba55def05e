import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { joined, monthRangeInWords, rateInWords } from './words';

export function OfferCard({ offer }) {
  const { t } = useTranslation();
  const money = useMoney();
  const terms = (
    <Text variant="detail" tone="quiet">
      {joined(monthRangeInWords(offer), rateInWords(offer.terms))}
    </Text>
  );

  if (!offer.eligible) {
    return (
      <Card title={offer.name}>
        {terms}
        <Notice
          tone="neutral"
          icon={offer.reason.date ? 'calendar-clock-outline' : undefined}
          message={offer.reason.message}
        />
      </Card>
    );
  }
  return (
    <Card title={offer.name}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="figure">
            {t('loans.offer.upTo', { amount: money.format(offer.maxAmount, { short: true }) })}
          </Text>
          {terms}
        </View>
        <Button
          kind="tonal"
          label={t('loans.offer.request')}
          accessibilityLabel={t('loans.offer.requestOf', { name: offer.name })}
          onPress={() => router.push(`/loans/new?product=${offer.id}`)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
