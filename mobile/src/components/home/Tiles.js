import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCounts } from '../../navigation/useCounts';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function Tiles({ destinations }) {
  const { t } = useTranslation();
  const colors = useColors();
  const counts = useCounts();
  const { flags } = useMe();
  const width = useIsWide() ? '25%' : '50%';
  const look = { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View style={styles.grid}>
      {destinations.map(({ key, path, icon, flag }) => (
        <View key={key} style={[styles.cell, { width }]}>
          <Tap filled onPress={() => router.push(path)} style={[styles.tile, look]}>
            <Text variant="title">{t(`destinations.${key}.name`)}</Text>
            <Text variant="caption" tone="quiet">
              {flag && !flags[flag] ? t('states.comingSoon') : t(`destinations.${key}.caption`)}
            </Text>
            <View style={styles.top}>
              <Icon name={icon} size={28} tone="link" />
              {counts[key] ? <Text variant="figure">{counts[key]}</Text> : null}
            </View>
          </Tap>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { padding: 5 },
  tile: { flexGrow: 1, padding: 14, paddingTop: 50, borderRadius: 12, borderWidth: 1 },
  // Drawn first but read last, so that a screen reader names the tile before its count.
  top: {
    position: 'absolute',
    top: 14,
    left: 14,
    right: 14,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
