import { WAVEFORM_BARS } from '@companion/rules/media/limits';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Waveform } from './Waveform';
import { formatLength } from './kinds';

const FLAT = Array(WAVEFORM_BARS).fill(20);
const STEP_SECONDS = 5;
const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The waveform as a slider: tap or drag it, or step it by keyboard or screen reader. */
export function VoiceScrubber({ waveform, position, duration, onSeek, children }) {
  const { t } = useTranslation();
  const track = useRef({ left: 0, width: 1 });
  const [dragged, setDragged] = useState(null);

  const clamp = (seconds) => Math.min(duration, Math.max(0, seconds));
  const secondsAt = ({ pageX }) =>
    clamp(((pageX - track.current.left) / track.current.width) * duration);
  const step = (name) => STEPS[name] && onSeek(clamp(position + STEPS[name] * STEP_SECONDS));

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('media.voice.position')}
      aria-valuemin={0}
      aria-valuemax={duration}
      aria-valuenow={Math.floor(position)}
      aria-valuetext={t('media.voice.positionText', {
        position: formatLength(position),
        duration: formatLength(duration),
      })}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={({ key }) => step(key)}
      onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        track.current.left = nativeEvent.pageX - nativeEvent.locationX;
      }}
      onResponderMove={({ nativeEvent }) => setDragged(secondsAt(nativeEvent))}
      onResponderTerminate={() => setDragged(null)}
      onResponderRelease={({ nativeEvent }) => {
        setDragged(null);
        onSeek(secondsAt(nativeEvent));
      }}
      style={styles.track}
    >
      <Waveform bars={waveform ?? FLAT} share={(dragged ?? position) / duration} />
      <View style={styles.passive}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minHeight: 44, justifyContent: 'center', gap: 2, cursor: 'pointer' },
  passive: { pointerEvents: 'none', userSelect: 'none' },
});
