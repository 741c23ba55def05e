import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { MediaImage } from '../media/MediaImage';
import { Icon } from '../ui/Icon';

/** A square of `size`, or without one a banner, which a room with no photo leaves out. */
export function RoomPhoto({ room, size }) {
  const backgroundColor = useColors().field;
  const frame = size ? [styles.square, { width: size, height: size }] : styles.banner;
  if (room.photoKey) return <MediaImage mediaKey={room.photoKey} full={!size} style={frame} />;
  if (!size) return null;
  return (
    <View style={[frame, styles.empty, { backgroundColor }]}>
      <Icon name="table-chair" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: 8, overflow: 'hidden' },
  banner: { width: '100%', aspectRatio: 2.4, maxHeight: 240 },
  empty: { alignItems: 'center', justifyContent: 'center' },
});
