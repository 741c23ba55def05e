import { StyleSheet, View } from 'react-native';
import { colorOfPerson, useColors } from '../../theme/useColors';
import { ServerPicture } from '../media/ServerPicture';
import { Text } from './Text';

function initials(name) {
  const words = name.trim().split(/\s+/);
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** For a person or a group: anything with `{ id, name, avatarUrl }`. */
export function Avatar({ of: { id, name, avatarUrl }, size = 44 }) {
  const backgroundColor = colorOfPerson(useColors(), id);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="medium"
        tone="onPeople"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
      {avatarUrl ? (
        <ServerPicture path={avatarUrl} size={size > 64 ? 'thumbnail' : 'icon'} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
