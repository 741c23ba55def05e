import { useContext, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMicrophone } from '../../device/useMicrophone';
import { OnScreenContext } from '../../hooks/useQuery';
import { createVoiceRecording } from '../../stores/voiceRecording';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { PermissionHelp } from '../ui/PermissionHelp';
import { Sheet } from '../ui/Sheet';
import { RecordingBar } from './RecordingBar';
import { useRecordGesture } from './useRecordGesture';

function useRecording(onRecorded) {
  const microphone = useMicrophone();
  const latest = useRef(onRecorded);
  useEffect(() => {
    latest.current = onRecorded;
  });
  const recording = useMemo(
    () => createVoiceRecording(microphone, (file) => latest.current(file)),
    [microphone],
  );
  useEffect(() => recording.discard, [recording]);

  // The microphone is never left on behind another screen.
  const isOnScreen = useContext(OnScreenContext);
  const isRunning = useStore(recording.store, ({ phase }) => phase === 'recording');
  useEffect(() => {
    if (isRunning && !isOnScreen) recording.stop();
  }, [recording, isRunning, isOnScreen]);
  return recording;
}

function LockHint() {
  const colors = useColors();
  return (
    <View style={[styles.lock, { backgroundColor: colors.chatBar, borderColor: colors.border }]}>
      <Icon name="lock-outline" size={20} />
      <Icon name="chevron-up" size={20} />
    </View>
  );
}

/** The composer's microphone. It must be its row's last child: its bar lies over that row. */
export function VoiceRecorder({ onRecorded }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().primary;
  const recording = useRecording(onRecorded);
  const gesture = useRecordGesture(recording);
  const isActive = useStore(recording.store, ({ phase }) => phase !== 'idle');
  const isLocked = useStore(recording.store, (state) => state.isLocked);
  const isDenied = useStore(recording.store, (state) => state.isDenied);
  const isHeld = isActive && !isLocked;

  // Typing would put the Send button in the recorder's place, and so lose the recording.
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      {isActive ? <RecordingBar recording={recording} /> : null}
      <View>
        {isHeld ? <LockHint /> : null}
        <View
          accessible
          tabIndex={0}
          role="button"
          aria-label={t(isLocked ? 'media.record.send' : 'media.record.action')}
          accessibilityHint={isActive ? undefined : t('media.record.hint')}
          {...gesture}
          style={[styles.button, isHeld && styles.held, { backgroundColor }]}
        >
          <Icon name={isLocked ? 'send' : 'microphone'} size={24} tone="onPrimary" />
        </View>
      </View>
      {isDenied ? (
        <Sheet title={t('media.record.denied')} onClose={recording.dismissDenial}>
          <PermissionHelp permission="microphone" />
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    touchAction: 'none',
    userSelect: 'none',
  },
  held: { transform: [{ scale: 1.25 }] },
  lock: {
    position: 'absolute',
    bottom: 64,
    width: 44,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: 22,
    borderWidth: 1,
  },
});
