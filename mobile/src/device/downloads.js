import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteAll } from './folders';

const DOWNLOADS = 'downloads';
const KEPT = 'kept';
// Where the pickers, the compressors and the recorder leave what they make.
const WORK_FOLDERS = [
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'thumbnails',
  'prepared',
  'Audio',
  'ExpoAudio',
];

async function fetchInto(folder, name, { uri, headers }) {
  const file = new File(folder, name);
  if (file.exists) return file;
  folder.create({ intermediates: true, idempotent: true });
  // Android writes as it downloads, and a broken download must not pass for the file.
  const partial = new File(folder, 'partial');
  await File.downloadFileAsync(uri, partial, { headers, idempotent: true });
  await partial.move(file);
  return file;
}

/** Opens the share sheet, which saves a file or opens it in another app. */
export async function saveDownload({ mediaKey, name, type }, source) {
  const file = await fetchInto(new Directory(Paths.cache, DOWNLOADS, mediaKey), name, source);
  await shareAsync(file.uri, { mimeType: type });
}

/** A file's bytes in base64, fetched once and then kept for reading offline. */
export async function readKeptDownload(mediaKey, source) {
  const file = await fetchInto(new Directory(Paths.document, KEPT, mediaKey), 'file', source);
  return file.base64();
}

export async function keepOnlyDownloads(mediaKeys) {
  const folder = new Directory(Paths.document, KEPT);
  if (folder.exists) deleteAll(...folder.list().filter(({ name }) => !mediaKeys.includes(name)));
}

export async function forgetDownload(mediaKey) {
  deleteAll(
    new Directory(Paths.cache, DOWNLOADS, mediaKey),
    new Directory(Paths.document, KEPT, mediaKey),
  );
}

export async function forgetAllDownloads() {
  const cached = [DOWNLOADS, ...WORK_FOLDERS].map((name) => new Directory(Paths.cache, name));
  deleteAll(new Directory(Paths.document, KEPT), ...cached);
}
