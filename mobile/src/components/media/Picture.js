import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent. `source` is `{ uri, headers? }`. */
export function Picture({ source, contentFit = 'cover', label, isPrivate, onError }) {
  return (
    <Image
      // Without a key of its own, Android files a picture under its headers too.
      source={{ ...source, cacheKey: source.headers && source.uri }}
      recyclingKey={source.uri}
      cachePolicy={isPrivate || !source.headers ? 'memory' : 'memory-disk'}
      contentFit={contentFit}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
