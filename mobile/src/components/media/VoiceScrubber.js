import { WAVEFORM_BARS } from '@companion/rules/media/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Waveform } from './Waveform';
import { formatLength } from './kinds';
import { useScrubGesture } from './useScrubGesture';

const FLAT = Array(WAVEFORM_BARS).fill(20);
const STEP_SECONDS = 5;
const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The waveform as a slider: tap it, or step it by keyboard or screen reader. It is dragged only
 * while its note `isOpen`, since otherwise a swipe across it replies.
 */
export function VoiceScrubber({
  waveform,
  position,
  duration,
  isOpen,
  onSeek,
  onLongPress,
  children,
}) {
  const { t } = useTranslation();
  const { dragged, gesture } = useScrubGesture({
    canDrag: isOpen,
    onPick: (share) => onSeek(share * duration),
    onLongPress,
  });

  const clamp = (seconds) => Math.min(duration, Math.max(0, seconds));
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
      {...gesture}
      style={styles.track}
    >
      <Waveform bars={waveform ?? FLAT} share={dragged ?? position / duration} />
      <View style={styles.passive}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minHeight: 44, justifyContent: 'center', gap: 2, cursor: 'pointer' },
  passive: { pointerEvents: 'none', userSelect: 'none' },
});
