import { Camera } from 'expo-camera';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { openPhone } from '../../test/phone/openPhone';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));

function answerPermission(granted) {
  for (const call of Object.values(Camera)) call.mockResolvedValue({ granted });
}

const findCamera = () => waitFor(() => screen.UNSAFE_getByType('CameraView'));

test('the guard scans with the front camera, which stops under another page', async () => {
  answerPermission(true);
  await openPhone('frank', '/guard');
  expect((await findCamera()).props.facing).toBe('front');

  act(() => router.push('/settings'));
  await waitFor(() => expect(screen.UNSAFE_queryByType('CameraView')).toBeNull());
  act(() => router.back());

  fireEvent(await findCamera(), 'barcodeScanned', { data: '0'.repeat(32) });
  await screen.findByText('No pass has this code');
});

test('lunch scans with the back camera', async () => {
  answerPermission(true);
  await openPhone('sam', '/lunch');
  const camera = await findCamera();
  expect(camera.props.facing).toBe('back');

  fireEvent(camera, 'barcodeScanned', { data: 'A shopping list' });
  await screen.findByText('This is not a canteen’s lunch code');
});

test('a denied camera is explained, with a way to settings and manual entry', async () => {
  answerPermission(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openPhone('gate', '/guard');

  await screen.findByText(/Scanning passes needs the camera/);
  expect(screen.getByLabelText('Pass code')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});
