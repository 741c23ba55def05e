import { PHOTO_EDGE } from '@companion/rules/media/limits';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Video, createVideoThumbnail } from 'react-native-compressor';

const VIDEO_EDGE = 1280;

function withScheme(path) {
  return path.startsWith('/') ? `file://${path}` : path;
}

export function secondsOf({ duration }) {
  return duration / 1000;
}

/** An upright JPEG without metadata, which is also how an iPhone's HEIC becomes readable. */
export async function preparePhoto({ uri }) {
  const editor = ImageManipulator.manipulate(uri);
  // The picker's own width and height may be those from before the photo was turned upright.
  const upright = await editor.renderAsync();
  const longSide = upright.width >= upright.height ? 'width' : 'height';
  if (upright[longSide] > PHOTO_EDGE) editor.resize({ [longSide]: PHOTO_EDGE });
  const fitted = await editor.renderAsync();
  try {
    const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    const { width, height } = saved;
    return { uri: saved.uri, width, height, size: new File(saved.uri).size };
  } finally {
    for (const held of [upright, fitted, editor]) held.release();
  }
}

/** H.264 at 720p, which every platform plays, with its first frame as the poster. */
export async function prepareVideo({ uri }) {
  const compressed = new File(withScheme(await Video.compress(uri, { maxSize: VIDEO_EDGE })));
  // The compressor's own folder is not one that sign-out empties.
  const folder = new Directory(Paths.cache, 'prepared');
  folder.create({ idempotent: true });
  await compressed.move(folder);

  const { path, width, height } = await createVideoThumbnail(compressed.uri);
  const { uri: movedUri, size } = compressed;
  return { uri: movedUri, type: 'video/mp4', size, width, height, posterUri: withScheme(path) };
}
