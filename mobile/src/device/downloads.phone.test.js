import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { apiAs, openPhone } from '../../test/phone/openPhone';
import { signOut } from '../auth/session';
import { forgetAllDownloads, keepOnlyDownloads, readKeptDownload, saveDownload } from './downloads';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./pdfPage', () => ({ readPdfPage: async () => '<main></main>' }));
jest.mock('../api/account', () => ({
  ...jest.requireActual('../api/account'),
  // The other tests share this server and its tokens.
  deleteSession: async () => {},
}));

const SOURCE = { uri: 'http://127.0.0.1/media/one', headers: { Authorization: 'Bearer token' } };
let download;

beforeEach(async () => {
  await forgetAllDownloads();
  download = jest.spyOn(File, 'downloadFileAsync').mockClear();
  download.mockImplementation(async (_uri, file) => file.write('whole'));
});

test('a file is fetched with the token and shared under its own name', async () => {
  await saveDownload({ mediaKey: 'one', name: 'Q1 #2 100%.pdf', type: 'application/pdf' }, SOURCE);

  expect(download.mock.calls[0][2].headers).toEqual(SOURCE.headers);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([new File(uri).name, mimeType]).toEqual(['Q1 #2 100%.pdf', 'application/pdf']);
});

test('only a whole download is kept, and only while it is still wanted', async () => {
  download.mockImplementationOnce(async (_uri, file) => {
    file.write('ha');
    throw new Error('Connection lost');
  });
  await expect(readKeptDownload('one', SOURCE)).rejects.toThrow('Connection lost');
  await readKeptDownload('one', SOURCE);

  download.mockRejectedValue(new Error('Offline'));
  await keepOnlyDownloads(['one']);
  expect(atob(await readKeptDownload('one', SOURCE))).toBe('whole');
  await keepOnlyDownloads(['two']);
  await expect(readKeptDownload('one', SOURCE)).rejects.toThrow('Offline');
});

test('a policy opens in our own page, and leaves the phone at sign-out with every picked file', async () => {
  const [policy] = (await apiAs('maya').get('/policies')).items;
  const picked = new File(Paths.cache, 'ImagePicker', 'receipt.jpg');
  picked.create({ intermediates: true });
  await openPhone('maya', `/policies/${policy.id}`);

  const page = await waitFor(() => screen.UNSAFE_getByType('WebView'));
  expect(page.props.source).toEqual({ html: '<main></main>' });
  expect(download.mock.calls[0][0]).toContain(`/media/${policy.fileKey}`);
  fireEvent(page, 'message', { nativeEvent: { data: 'failed' } });
  await screen.findByText(/This PDF can’t be shown here/);

  await signOut();
  expect([picked.exists, new Directory(Paths.document, 'kept').exists]).toEqual([false, false]);
});
