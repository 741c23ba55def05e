import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { locateFile } from '../../device/queuedFiles';
import { useResolved } from '../../hooks/useResolved';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MediaImage } from './MediaImage';
import { Picture } from './Picture';
import { formatLength } from './kinds';

function LocalPicture({ uri, contentFit }) {
  const { data } = useResolved(useCallback(() => locateFile(uri), [uri]));
  return data ? <Picture source={{ uri: data }} contentFit={contentFit} /> : null;
}

/** Fills its parent with a photo, or a video's poster and length. `of` is a sent or a local file. */
export function Still({ of, contentFit, isPrivate }) {
  const colors = useColors();
  const isVideo = of.kind === 'video';
  const localUri = isVideo ? of.posterUri : of.uri;
  return (
    <View style={[styles.fill, isVideo && { backgroundColor: colors.ink }]}>
      {of.hasThumbnail ? (
        <MediaImage
          mediaKey={of.mediaKey}
          contentFit={contentFit}
          isPrivate={isPrivate}
          style={styles.fill}
        />
      ) : null}
      {localUri ? <LocalPicture uri={localUri} contentFit={contentFit} /> : null}
      {isVideo ? (
        <View style={[styles.length, { backgroundColor: colors.overPhoto }]}>
          <Icon name="video" size={14} tone="paper" />
          {of.durationSec ? (
            <Text variant="small" tone="paper">
              {formatLength(Math.round(of.durationSec))}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  length: {
    position: 'absolute',
    top: 4,
    left: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 10,
  },
});
