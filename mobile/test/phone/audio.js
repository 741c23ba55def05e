// expo-audio, with one recorder whose length follows the clock and whose sound goes to a file.
import { File, Paths } from 'expo-file-system';

export const { RecordingPresets } = jest.requireActual('expo-audio/src/RecordingConstants');

let startedAt = null;

const recorder = {
  uri: null,
  async prepareToRecordAsync() {
    const file = new File(Paths.cache, 'Audio', 'recording.m4a');
    file.create({ intermediates: true, overwrite: true });
    file.write('sound');
    recorder.uri = file.uri;
  },
  record: jest.fn(() => (startedAt = Date.now())),
  getStatus: () => ({
    isRecording: startedAt !== null,
    durationMillis: startedAt === null ? 0 : Date.now() - startedAt,
    metering: -20,
  }),
  stop: jest.fn(async () => (startedAt = null)),
};

export const useAudioRecorder = jest.fn(() => recorder);
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = jest.fn(async () => {});

export const createAudioPlayer = jest.fn(() => {
  const methods = ['play', 'pause', 'seekTo', 'setPlaybackRate', 'remove', 'release'];
  const player = Object.fromEntries(methods.map((name) => [name, jest.fn()]));
  player.addListener = (_event, listener) => {
    player.report = listener;
    return { remove() {} };
  };
  return player;
});
