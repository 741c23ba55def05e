import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { AppState, Linking } from 'react-native';
import { setBearerToken } from '../../api/http';
import { Themed } from '../../theme/Themed';
import { Attachment } from './Attachment';
import { VoiceRecorder } from './VoiceRecorder';

const onRecorded = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function finger(event, pageX = 300, pageY = 700) {
  const microphone = screen.getByRole('button', { name: /^(Record a|Send) voice note$/ });
  act(() => void microphone.props[`onResponder${event}`]({ nativeEvent: { pageX, pageY } }));
  await wait();
}

async function tap() {
  await finger('Grant');
  await finger('Release');
}

function showRecorder() {
  return render(<VoiceRecorder onRecorded={onRecorded} />, { wrapper: Themed });
}

test('holding records AAC, and letting go sends it and frees the speaker', async () => {
  showRecorder();
  await finger('Grant');
  await wait(3000);
  expect(screen.getByText('Slide to cancel')).toBeTruthy();
  await finger('Release');

  expect(useAudioRecorder.mock.calls[0][0]).toMatchObject({
    android: { audioEncoder: 'aac', outputFormat: 'mpeg4' },
    ios: { outputFormat: 'aac ' },
  });
  const [[file]] = onRecorded.mock.calls;
  expect(file).toMatchObject({ kind: 'voice', type: 'audio/mp4', durationSec: 3, size: 5 });
  expect(file.waveform).toHaveLength(40);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test('sliding left discards, and sliding up keeps recording without the finger', async () => {
  showRecorder();
  await finger('Grant');
  await wait(2000);
  await finger('Move', 150);
  await finger('Release', 150);
  expect(useAudioRecorder().getStatus().isRecording).toBe(false);

  await finger('Grant');
  await finger('Move', 300, 600);
  await wait(1000);
  await finger('Release', 300, 600);
  await wait(4000);
  expect(onRecorded).not.toHaveBeenCalled();
  await tap();
  expect(onRecorded.mock.calls).toMatchObject([[{ durationSec: 5 }]]);
});

test('at 5:00 the recording stops and is kept, even if the finger then lifts', async () => {
  showRecorder();
  await finger('Grant');
  await wait(310_000);
  await finger('Release');

  expect(screen.getByText('5:00')).toBeTruthy();
  expect(screen.getByText('Stopped at the limit')).toBeTruthy();
  expect(useAudioRecorder().stop).toHaveBeenCalledTimes(1);
  expect(onRecorded).not.toHaveBeenCalled();
  await tap();
  expect(onRecorded.mock.calls).toMatchObject([[{ durationSec: 300 }]]);
});

test('leaving the app keeps what was said, and leaving the screen frees the microphone', async () => {
  showRecorder();
  await tap();
  await wait(2000);
  AppState.currentState = 'background';
  await wait(9000);
  expect(screen.getByText('Stopped')).toBeTruthy();
  expect(screen.getByText('0:02')).toBeTruthy();

  AppState.currentState = 'active';
  press('Discard recording');
  await wait();
  await tap();
  screen.unmount();
  await wait();
  expect(useAudioRecorder().getStatus().isRecording).toBe(false);
  expect(onRecorded).not.toHaveBeenCalled();
});

test('a denied microphone is explained, with a way to settings', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  showRecorder();
  await tap();

  expect(screen.getByText('Companion needs the microphone to record sound.')).toBeTruthy();
  press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a note plays with the token, seeks, changes speed, and gives way to the next', async () => {
  setBearerToken('token');
  const note = (mediaKey) => (
    <Attachment messageId={mediaKey} media={{ kind: 'voice', mediaKey, durationSec: 60 }} />
  );
  render(
    <>
      {note('one')}
      {note('two')}
    </>,
    { wrapper: Themed },
  );
  const first = (role, name) => screen.getAllByRole(role, { name })[0];

  fireEvent.press(first('button', 'Play voice note'));
  await wait();
  expect(createAudioPlayer.mock.calls[0][0]).toEqual({
    uri: expect.stringMatching(/\/media\/one$/),
    headers: { Authorization: 'Bearer token' },
  });
  const player = createAudioPlayer.mock.results[0].value;
  await act(async () => player.report({ isLoaded: true }));
  expect(player.play).toHaveBeenCalled();

  act(() => player.report({ playing: true, currentTime: 12 }));
  expect(screen.getByText('0:12 / 1:00')).toBeTruthy();
  act(
    () =>
      void first('slider').props.onAccessibilityAction({
        nativeEvent: { actionName: 'increment' },
      }),
  );
  expect(player.seekTo).toHaveBeenCalledWith(17);
  fireEvent.press(first('button', 'Speed 1×'));
  expect(player.setPlaybackRate).toHaveBeenLastCalledWith(1.5, 'high');

  press('Play voice note');
  await wait();
  expect(player.release).toHaveBeenCalled();
});
