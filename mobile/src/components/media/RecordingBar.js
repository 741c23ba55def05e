import { MAX_SECONDS } from '@companion/rules/media/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Waveform } from './Waveform';
import { formatLength } from './kinds';

const LIVE_BARS = 28;

function liveBars(levels) {
  return [...Array(LIVE_BARS).fill(0), ...levels.slice(-LIVE_BARS)]
    .slice(-LIVE_BARS)
    .map((level) => level * 100);
}

function Middle({ recording, phase, isLocked, seconds, levels }) {
  const { t } = useTranslation();
  if (!isLocked) {
    return (
      <View style={styles.slide}>
        <Icon name="chevron-left" />
        <Text tone="quiet">{t('media.record.slide')}</Text>
      </View>
    );
  }
  if (phase === 'stopped' || phase === 'sending') {
    const state = seconds === MAX_SECONDS.voice ? 'media.record.limit' : 'media.record.stopped';
    return (
      <Text role="status" variant="detail" tone="quiet" style={styles.rest}>
        {t(phase === 'sending' ? 'media.preparing' : state)}
      </Text>
    );
  }
  return (
    <>
      <View style={styles.rest}>
        <Waveform bars={liveBars(levels)} tone="accent" />
      </View>
      <IconButton
        icon="stop-circle-outline"
        label={t('media.record.stop')}
        disabled={phase !== 'recording'}
        onPress={recording.stop}
      />
    </>
  );
}

/** Lies over the composer's row, leaving room for the round button at its end. */
export function RecordingBar({ recording }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().chatBar;
  const state = useStore(recording.store);
  return (
    <View style={[styles.bar, !state.isLocked && styles.held, { backgroundColor }]}>
      {state.isLocked ? (
        <IconButton
          icon="delete-outline"
          tone="error"
          label={t('media.record.discard')}
          onPress={recording.discard}
        />
      ) : null}
      {state.phase === 'recording' ? (
        <Icon name="record" size={18} tone="error" label={t('media.record.recording')} />
      ) : null}
      <Text role="timer" weight="medium" style={styles.timer}>
        {formatLength(state.seconds)}
      </Text>
      <Middle recording={recording} {...state} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 4,
    paddingRight: 60,
    userSelect: 'none',
  },
  held: { paddingLeft: 16 },
  timer: { minWidth: 36, fontVariant: ['tabular-nums'] },
  slide: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  rest: { flex: 1 },
});
