import { rememberPicture } from '../device/pictureCache';
import { serverUrl } from '../device/platform';
import { appendFile } from '../device/queuedFiles';
import { t } from '../i18n/translate';
import { ApiError, http } from './http';

const STALL_LIMIT_MS = 60_000;

export function mediaPath(mediaKey) {
  return `/media/${mediaKey}`;
}

/** The address of a file in one of its sizes, with the header that may read it. */
export function sourceOf(path, size = 'full') {
  return {
    uri: `${serverUrl}${path}${size === 'full' ? '' : `?size=${size}`}`,
    headers: { Authorization: http.defaults.headers.common.Authorization },
  };
}

export function requestMediaCookie() {
  return http.put('/auth/media-cookie', {});
}

async function formOf(files, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, String(value));
  try {
    for (const [name, file] of Object.entries(files)) if (file) await appendFile(form, name, file);
  } catch {
    throw new ApiError(410, { code: 'file_missing', message: t('media.errors.missing') });
  }
  return form;
}

/** A large file may take any time, so it is given up only when nothing has moved for a while. */
async function postForm(url, form, { onProgress, signal, ...options } = {}) {
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  let watchdog = setTimeout(abort, STALL_LIMIT_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  function onUploadProgress({ progress = 0 }) {
    clearTimeout(watchdog);
    watchdog = setTimeout(abort, STALL_LIMIT_MS);
    onProgress?.(progress);
  }

  try {
    const watched = { timeout: 0, signal: attempt.signal, onUploadProgress };
    return await http.post(url, form, { ...options, ...watched });
  } catch (error) {
    if (!attempt.signal.aborted || signal?.aborted) throw error;
    throw new ApiError(0, { code: 'unreachable', message: t('errors.unreachable') });
  } finally {
    clearTimeout(watchdog);
    signal?.removeEventListener('abort', abort);
  }
}

/** Posts a picked file as the multipart field `file`. */
export async function postFile(url, file, options) {
  return postForm(url, await formOf({ file }, { name: file.name }), options);
}

/** Takes `onProgress(share)` and `signal`. With `isPrivate`, no copy of a picture is cached. */
export async function uploadMedia(file, { isPrivate, ...options } = {}) {
  const poster = file.posterUri && { uri: file.posterUri, name: 'poster.jpg', type: 'image/jpeg' };
  // The name goes in a field as well, because React Native percent-encodes a part's own.
  const form = await formOf({ file, poster }, { name: file.name, waveform: file.waveform });
  const media = await postForm('/media', form, options);

  const preview = file.kind === 'image' ? file.uri : file.posterUri;
  if (preview && !isPrivate) {
    const { uri } = sourceOf(mediaPath(media.mediaKey), 'thumbnail');
    await rememberPicture(uri, preview).catch(() => {});
  }
  return media;
}
