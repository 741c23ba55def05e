import { formatCode } from '@companion/rules/passes/codes';
import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import QrPicture from 'react-native-qrcode-svg';
import { captureRef } from 'react-native-view-shot';
import { apiAs, openPhone } from '../../test/phone/openPhone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PICTURE = 'file:///cache/guest-pass.png';

function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('check 11: Share hands a new guest pass’s text and image to the system', async () => {
  const guestName = `Guest on ${Platform.OS}`;
  const systemShare = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  // iOS gives a bare path, and Android a URL.
  captureRef.mockResolvedValue(Platform.OS === 'ios' ? '/cache/guest-pass.png' : PICTURE);
  await openPhone('yuki', '/guest-passes/new');
  fireEvent.changeText(screen.getByLabelText('Guest name'), guestName);
  fireEvent.changeText(screen.getByLabelText('Purpose'), 'Audit');
  press('Create pass');
  await screen.findByRole('button', { name: 'Share' });

  press('Share');

  const { items } = await apiAs('yuki').get('/guest-passes');
  const { code } = items.find((pass) => pass.guestName === guestName);
  const title = `Guest pass for ${guestName}`;
  const message = expect.stringMatching(
    new RegExp(
      `^${title}\nHost: Yuki Tanaka, Harbourline\nPurpose: Audit\n.+ to .+\n.+: ${formatCode(code)}$`,
    ),
  );
  const [[captured]] = captureRef.mock.calls;
  const picture = within(screen.UNSAFE_root.find((node) => node.instance === captured));
  expect(picture.getByText(title)).toBeTruthy();
  expect(picture.getByText(/Purpose: Audit/)).toBeTruthy();
  expect(picture.UNSAFE_getByType(QrPicture).props.value).toBe(code);

  if (Platform.OS === 'ios') {
    await waitFor(() =>
      expect(systemShare.mock.calls).toEqual([[{ url: PICTURE, message }, { subject: title }]]),
    );
    expect(shareAsync).not.toHaveBeenCalled();
  } else {
    await waitFor(() =>
      expect(shareAsync.mock.calls).toEqual([
        [PICTURE, { mimeType: 'image/png', dialogTitle: title }],
      ]),
    );
    press('Share as text');
    expect(systemShare.mock.calls).toEqual([[{ title, message }, { dialogTitle: title }]]);
  }
});
