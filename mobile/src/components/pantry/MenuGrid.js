import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MenuSections } from './MenuSections';
import { Quantity } from './Quantity';
import { CATEGORY_ICONS } from './categories';

function MenuTile({ item }) {
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      <Card flush style={styles.tile}>
        <View style={styles.top}>
          <Icon
            name={CATEGORY_ICONS[item.category]}
            size={28}
            tone={item.available ? 'secondary' : 'quiet'}
          />
          <Quantity item={item} />
        </View>
        <Text weight="medium">{item.name}</Text>
        <Text variant="caption" tone="quiet">
          {item.available ? t('pantry.points', { count: item.points }) : t('pantry.unavailable')}
        </Text>
      </Card>
    </View>
  );
}

export function MenuGrid() {
  return (
    <MenuSections>
      {(items) => (
        <View style={styles.grid}>
          {items.map((item) => (
            <MenuTile key={item.id} item={item} />
          ))}
        </View>
      )}
    </MenuSections>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { width: '50%', padding: 5 },
  tile: { flexGrow: 1, paddingLeft: 12, paddingTop: 2, paddingBottom: 12, borderRadius: 12 },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
