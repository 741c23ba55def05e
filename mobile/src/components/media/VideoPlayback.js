import { useEvent } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResolved } from '../../hooks/useResolved';
import { playableSource } from '../../stores/media';
import { Text } from '../ui/Text';
import { Spinner } from './Spinner';

function Failure() {
  const { t } = useTranslation();
  return (
    <Text role="alert" tone="paper" center style={styles.failure}>
      {t('media.errors.playback')}
    </Text>
  );
}

function Player({ source }) {
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    // Only when ready: a browser reports a video that fails after `play` as an uncaught error.
    const waiting = player.addListener('statusChange', (change) => {
      if (change.status === 'readyToPlay') begin();
    });
    function begin() {
      waiting.remove();
      player.play();
    }
    if (player.status === 'readyToPlay') begin();
    return () => waiting.remove();
  }, [player]);

  if (status === 'error') return <Failure />;
  return <VideoView player={player} playsInline contentFit="contain" style={styles.video} />;
}

export function VideoPlayback({ media }) {
  const { data, error } = useResolved(useCallback(() => playableSource(media), [media]));
  const waiting = error ? <Failure /> : <Spinner tone="paper" size="large" />;
  return <View style={styles.room}>{data ? <Player source={data} /> : waiting}</View>;
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  failure: { padding: 24 },
});
