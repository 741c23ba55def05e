import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { FavouriteButton } from './FavouriteButton';
import { RoomPhoto } from './RoomPhoto';
import { RoomState } from './RoomState';
import { roomFacts } from './words';

/** A room in a list: photo, size and state, which lead to its page, over `children`. */
export function RoomCard({ room, day, children }) {
  return (
    <Card flush role="group" aria-label={room.name}>
      <View>
        <Tap onPress={() => router.push(`/rooms/${room.id}`)} style={styles.summary}>
          <RoomPhoto room={room} size={68} />
          <View style={styles.words}>
            <Text variant="title" numberOfLines={2}>
              {room.name}
            </Text>
            <Text variant="detail" tone="quiet">
              {roomFacts(room)}
            </Text>
            <RoomState room={room} day={day} />
          </View>
        </Tap>
        <FavouriteButton room={room} style={styles.star} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 48 },
  words: { flex: 1, minWidth: 0 },
  star: { position: 'absolute', top: 4, right: 4 },
});
