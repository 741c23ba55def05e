import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mediaPath } from '../../api/media';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { ServerPicture } from './ServerPicture';

/**
 * A stored photo in a frame of the size that `style` gives, so that nothing moves when it loads.
 * It is the thumbnail unless `full`. With `isPrivate` it is never written to the phone's disk.
 */
export function MediaImage({ mediaKey, full, style, ...picture }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().border;
  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      <ServerPicture
        {...picture}
        path={mediaPath(mediaKey)}
        size={full ? 'full' : 'thumbnail'}
        fallback={<Icon name="image-off-outline" label={t('media.errors.picture')} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
