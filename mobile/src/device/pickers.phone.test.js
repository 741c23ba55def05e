import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Video, createVideoThumbnail } from 'react-native-compressor';
import { pickDocuments, pickPhotos, pickVideo } from './pickers';
import { appendFile, queuedFiles } from './queuedFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

function cached(path, content = 'bytes') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

function editorOf(width, height) {
  let scale = 1;
  const release = () => {};
  return {
    release,
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ format }) => ({ ...size, uri: cached(`edited.${format}`) });
      return { ...size, release, saveAsync };
    },
  };
}

test('photos become JPEGs whose upright long edge is at most 2,048 px', async () => {
  const sideways = { uri: 'file:///a.heic', fileName: 'a.heic', width: 4096, height: 3072 };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [sideways, sideways] });
  ImageManipulator.manipulate
    .mockReturnValueOnce(editorOf(3072, 4096))
    .mockReturnValueOnce(editorOf(800, 600));

  expect(await pickPhotos({ source: 'gallery', limit: 10 })).toMatchObject([
    { kind: 'image', type: 'image/jpeg', width: 1536, height: 2048, size: 5 },
    { width: 800, height: 600, uri: expect.stringMatching(/\.jpeg$/) },
  ]);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied camera is not opened, and backing out picks nothing', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(pickVideo({ source: 'camera' })).rejects.toMatchObject({ permission: 'camera' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos({ source: 'camera' })).toEqual([]);
});

test('a video is compressed and given a poster, unless it is too long', async () => {
  const choose = (duration) => {
    const asset = { uri: 'file:///big.mov', duration, fileSize: 900e6 };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
    return pickVideo({ source: 'gallery' });
  };
  await expect(choose(121_000)).rejects.toThrow('A video can be up to 2 minutes long');
  expect(Video.compress).not.toHaveBeenCalled();

  Video.compress.mockResolvedValue(cached('small.mp4', 'small'));
  // On iOS the poster's path comes without a scheme.
  createVideoThumbnail.mockResolvedValue({ path: '/poster.jpeg', width: 720, height: 1280 });
  expect(await choose(120_000)).toMatchObject([
    { kind: 'video', durationSec: 120, size: 5, height: 1280, posterUri: 'file:///poster.jpeg' },
  ]);
});

test('an oversize document is refused before it is uploaded', async () => {
  const asset = { uri: 'file:///a.pdf', name: 'a.pdf', size: 25 * 2 ** 20 + 1 };
  getDocumentAsync.mockResolvedValue({ assets: [asset] });
  await expect(pickDocuments()).rejects.toThrow('A document can be up to 25 MB');
});

test('a queued file outlives the system’s cache, until it is discarded', async () => {
  const picked = {
    uri: cached('picked/a.mp4', 'film'),
    posterUri: cached('picked/p'),
    name: 'a.mp4',
  };
  const queued = await queuedFiles.keep('one', picked);
  new Directory(Paths.cache, 'picked').delete();
  const form = { append: jest.fn() };

  await appendFile(form, 'file', queued);
  expect(await new File(form.append.mock.calls[0][1].uri).text()).toBe('film');
  expect(JSON.stringify(queued)).not.toContain(Paths.document.uri);

  await queuedFiles.discard('one');
  await expect(appendFile(form, 'poster', { uri: queued.posterUri })).rejects.toThrow('gone');
});
