import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { deleteAll } from './folders';
import { locateFile } from './queuedFiles';

/** Files a picture that was just sent under its new address, so that it never blinks. */
export async function rememberPicture(uri, localUri) {
  await Image.writeToCacheAsync(await locateFile(localUri), uri);
}

export async function forgetPicture(uri) {
  const path = await Image.getCachePathAsync(uri);
  if (path) deleteAll(new File(`file://${path}`));
}

export function forgetAllPictures() {
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
