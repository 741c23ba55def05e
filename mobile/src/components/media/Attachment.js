import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { viewMedia } from '../../stores/media';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { RoundButton } from './RoundButton';
import { Spinner } from './Spinner';
import { Still } from './Still';
import { ViewerButton } from './ViewerButton';
import { VoiceNote } from './VoiceNote';
import { KIND_ICONS, describeFile, describeUpload, isVisual, openingLabel } from './kinds';
import { useSaving } from './useSaving';

const WIDTH = 260;
const [TALLEST, WIDEST] = [3 / 4, 2];

function Visual({ file, upload, caption, onLongPress }) {
  const { t } = useTranslation();
  const shade = { backgroundColor: useColors().overPhoto };
  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, file.width / file.height || 1));
  const frame = [styles.visual, { aspectRatio }];

  if (!file.mediaKey) {
    return (
      <Pressable accessible={false} tabIndex={-1} onLongPress={onLongPress} style={frame}>
        <Still of={file} />
        {upload ? (
          <ViewerButton icon="close" label={t('media.upload.cancel')} onPress={upload.onCancel} />
        ) : null}
        {upload?.progress ? (
          <Text variant="small" tone="paper" style={[styles.progress, shade]}>
            {describeUpload(upload)}
          </Text>
        ) : null}
      </Pressable>
    );
  }
  return (
    <Tap
      filled
      label={openingLabel(file)}
      onPress={() => viewMedia([{ media: file, caption }])}
      onLongPress={onLongPress}
      style={frame}
    >
      <Still of={file} />
      {file.kind === 'video' ? (
        <View style={[styles.disc, shade]}>
          <Icon name="play" size={30} tone="paper" />
        </View>
      ) : null}
    </Tap>
  );
}

function Document({ file, upload, quietTone, onLongPress }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().primary;
  const { save, isSaving } = useSaving(file);
  const [Frame, tapping] = file.mediaKey
    ? [Tap, { filled: true, label: openingLabel(file), onPress: save, onLongPress }]
    : [View];

  return (
    <Frame {...tapping} style={styles.document}>
      {upload ? (
        <RoundButton icon="close" label={t('media.upload.cancel')} onPress={upload.onCancel} />
      ) : (
        <View style={[styles.disc, { backgroundColor }]}>
          {isSaving ? (
            <Spinner tone="onPrimary" />
          ) : (
            <Icon name={KIND_ICONS.document} size={24} tone="onPrimary" />
          )}
        </View>
      )}
      <View style={styles.words}>
        <Text weight="medium" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="small" tone={quietTone}>
          {upload?.progress ? describeUpload(upload) : describeFile(file)}
        </Text>
      </View>
    </Frame>
  );
}

/** A message's file: `media` once sent, or `file` while queued, with `{ progress, onCancel }`. */
export function Attachment({ media, file, isOwn, ...props }) {
  const shown = media ?? file;
  const Body = isVisual(shown) ? Visual : shown.kind === 'voice' ? VoiceNote : Document;
  return <Body {...props} file={shown} quietTone={isOwn ? 'ownBubbleTime' : 'otherBubbleTime'} />;
}

const styles = StyleSheet.create({
  visual: {
    width: WIDTH,
    maxWidth: '100%',
    borderRadius: 10,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  progress: {
    position: 'absolute',
    bottom: 4,
    left: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
  disc: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  document: { width: WIDTH, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1, minWidth: 0 },
});
