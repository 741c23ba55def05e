import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  cycleVoiceRate,
  seekVoice,
  stopVoiceOf,
  toggleVoice,
  useVoicePlayback,
} from '../../stores/voicePlayback';
import { useColors } from '../../theme/useColors';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { RoundButton } from './RoundButton';
import { VoiceScrubber } from './VoiceScrubber';
import { describeUpload, formatLength } from './kinds';

function SpeedButton() {
  const { t } = useTranslation();
  const backgroundColor = useColors().bubbleInset;
  const rate = useVoicePlayback((state) => state.rate);
  return (
    <Tap
      label={t('media.voice.changeSpeed', { rate })}
      onPress={cycleVoiceRate}
      style={styles.speed}
    >
      <Text
        variant="small"
        weight="bold"
        tone="bubbleLink"
        center
        style={[styles.rate, { backgroundColor }]}
      >
        {t('media.voice.speed', { rate })}
      </Text>
    </Tap>
  );
}

export function VoiceNote({ messageId: id, file, upload, quietTone, onLongPress }) {
  const { t } = useTranslation();
  const playback = useVoicePlayback((state) => (state.id === id ? state : null));
  // A sent note plays on when it is scrolled away. An unsent one's file goes with its bubble.
  const isSent = Boolean(file.mediaKey);
  useEffect(() => (isSent ? undefined : () => stopVoiceOf(id)), [id, isSent]);

  const action = upload
    ? { icon: 'close', label: t('media.upload.cancel'), onPress: upload.onCancel }
    : {
        icon: playback?.isPlaying ? 'pause' : 'play',
        label: t(playback?.isPlaying ? 'media.voice.pause' : 'media.voice.play'),
        onPress: () => toggleVoice(id, file),
      };
  const times = [playback?.position, file.durationSec].filter((time) => time !== undefined);

  return (
    <View style={styles.note}>
      <RoundButton {...action} onLongPress={onLongPress} />
      <VoiceScrubber
        waveform={file.waveform}
        position={playback?.position ?? 0}
        duration={file.durationSec}
        isOpen={Boolean(playback)}
        onLongPress={onLongPress}
        onSeek={(position) => seekVoice(id, file, position)}
      >
        <Text variant="small" tone={quietTone} numberOfLines={1}>
          {upload?.progress ? describeUpload(upload) : times.map(formatLength).join(' / ')}
        </Text>
      </VoiceScrubber>
      <SpeedButton />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { width: 260, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  speed: { minWidth: 44, height: 44, marginLeft: -4, borderRadius: 22, justifyContent: 'center' },
  rate: { marginHorizontal: 4, paddingVertical: 3, borderRadius: 11, overflow: 'hidden' },
});
