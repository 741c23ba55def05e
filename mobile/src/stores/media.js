import { create } from 'zustand';
import { mediaPath, requestMediaCookie, sourceOf } from '../api/media';
import { forgetAllDownloads, forgetDownload, saveDownload } from '../device/downloads';
import { forgetAllPictures, forgetPicture } from '../device/pictureCache';
import { platformName } from '../device/platform';
import { locateFile } from '../device/queuedFiles';
import { t } from '../i18n/translate';
import { whileSignedIn } from './account';
import { showToast } from './overlays';

const CLOSED = { items: [], index: 0, isPrivate: false };

/** What the full-screen viewer shows. */
export const useViewer = create(() => CLOSED);

let cookieRequest;

whileSignedIn(() => () => {
  cookieRequest = undefined;
  closeViewer();
  return Promise.allSettled([forgetAllPictures(), forgetAllDownloads()]);
});

/** `items` are `{ media, caption? }`. With `isPrivate`, their pictures stay off the disk. */
export function viewMedia(items, index = 0, { isPrivate = false } = {}) {
  useViewer.setState({ items, index, isPrivate });
}

export function closeViewer() {
  useViewer.setState(CLOSED);
}

export async function saveMedia(media) {
  try {
    await saveDownload(media, sourceOf(mediaPath(media.mediaKey)));
  } catch {
    showToast(t('media.errors.download'));
  }
}

/** Removes a file from this device, once the record that it came with is gone. */
export function forgetMedia(mediaKey) {
  if (useViewer.getState().items.some(({ media }) => media.mediaKey === mediaKey)) closeViewer();
  const pictures = ['full', 'thumbnail'].map((size) => sourceOf(mediaPath(mediaKey), size).uri);
  return Promise.allSettled([forgetDownload(mediaKey), ...pictures.map(forgetPicture)]);
}

/** What a player opens, for a sent or a local file. A browser's players send a cookie. */
export async function playableSource({ mediaKey, uri }) {
  if (!mediaKey) return { uri: await locateFile(uri) };
  const source = sourceOf(mediaPath(mediaKey));
  if (platformName !== 'web') return source;

  cookieRequest ??= requestMediaCookie().catch((error) => {
    cookieRequest = undefined;
    throw error;
  });
  await cookieRequest;
  return { uri: source.uri };
}
