import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { t } from '../i18n/translate';
import { MediaProblem } from './localFiles';
import { beginRecording } from './voiceFile';

// AAC. The library's low-quality preset is AMR on Android, which other platforms cannot play.
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};

// While recording is allowed, an iPhone plays through its earpiece.
function allowRecording(allowsRecording) {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

/** `start()`, then `read()` for `{ isRecording, durationMillis, metering }`, then `stop()`. */
export function useMicrophone() {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(
    () => ({
      async start() {
        const { granted } = await requestRecordingPermissionsAsync();
        if (!granted) throw new MediaProblem(t('media.permission.microphone'), 'microphone');
        await allowRecording(true);
        await recorder.prepareToRecordAsync();
        beginRecording(recorder);
      },

      read: () => recorder.getStatus(),

      /** Resolves to where the recording is. */
      async stop() {
        try {
          // Android forgets the address when it stops; a browser learns it only then.
          const addressBefore = recorder.uri;
          await recorder.stop();
          return recorder.uri ?? addressBefore;
        } finally {
          await allowRecording(false);
        }
      },
    }),
    [recorder],
  );
}
