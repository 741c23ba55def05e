import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** What one shows at a clinic's desk. */
export function CoverCard({ cover }) {
  const { t } = useTranslation();
  const { name, office } = useMe();
  return (
    <View
      role="group"
      aria-label={t('medical.card')}
      style={[styles.card, { backgroundColor: useColors().primary }]}
    >
      <View style={styles.top}>
        <Text variant="title" tone="onPrimary" style={styles.plan}>
          {cover.planName}
        </Text>
        <Icon name="shield-plus-outline" size={28} tone="onPrimary" />
      </View>
      <View>
        <Text variant="caption" tone="onPrimary">
          {t('medical.cardNumber')}
        </Text>
        <Text variant="figure" tone="onPrimary" selectable style={styles.number}>
          {cover.cardNumber}
        </Text>
      </View>
      <Text variant="detail" weight="medium" tone="onPrimary">
        {[name, office.companyName].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 420, padding: 20, gap: 20, borderRadius: 12 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  plan: { flex: 1 },
  number: { letterSpacing: 1.5 },
});
