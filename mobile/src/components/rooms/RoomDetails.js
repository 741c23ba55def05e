import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RoomPhoto } from './RoomPhoto';
import { equipmentOption, roomFacts } from './words';

/** The head of a room's page. `children` go under its size. */
export function RoomDetails({ room, children }) {
  const { t } = useTranslation();
  return (
    <Card flush>
      <RoomPhoto room={room} />
      <View style={styles.words}>
        <Text variant="title">{roomFacts(room)}</Text>
        {children}
        <View style={styles.equipment}>
          {room.equipment.map(equipmentOption).map(({ value, label, icon }) => (
            <View key={value} style={styles.item}>
              <Icon name={icon} size={18} />
              <Text variant="detail" tone="quiet">
                {label}
              </Text>
            </View>
          ))}
        </View>
        {room.releasesNoShows ? (
          <Text variant="caption" tone="quiet">
            {t('rooms.releasesNoShows')}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { padding: 16, gap: 6 },
  equipment: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
