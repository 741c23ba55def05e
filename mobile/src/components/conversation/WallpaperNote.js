import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

/** Words that nobody sent: a day, a change to the group, a hint. */
export function WallpaperNote({ text, isFloating }) {
  const backgroundColor = useColors()[isFloating ? 'overPhoto' : 'otherBubble'];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text
        variant="caption"
        weight="medium"
        tone={isFloating ? 'paper' : 'otherBubbleTime'}
        center
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '86%',
    marginTop: 10,
    marginBottom: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 13,
  },
});
