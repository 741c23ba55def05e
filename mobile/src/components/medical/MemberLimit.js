import { remainingOf } from '@companion/rules/medical/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function MemberLimit({ name, member }) {
  const { t } = useTranslation();
  const { format } = useMoney();
  const { relation, limit, used } = member;
  const left = remainingOf(member);
  return (
    <View style={styles.member}>
      <View style={styles.line}>
        <Text weight="medium" style={styles.words}>
          {name}
        </Text>
        <Text weight="bold">{t('medical.left', { amount: format(left) })}</Text>
      </View>
      <ProgressBar value={left} max={limit} tone={left * 5 < limit ? 'warning' : 'success'} />
      <Text variant="caption" tone="quiet">
        {t('medical.used', { relation, used: format(used), limit: format(limit) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  member: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  words: { flexShrink: 1 },
});
