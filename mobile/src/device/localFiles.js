import { DOCUMENT_TYPES, brokenLimit } from '@companion/rules/media/limits';
import { t } from '../i18n/translate';
import { preparePhoto, prepareVideo, secondsOf } from './prepareMedia';

/** A failure whose message is written for people. `permission` names one that was denied. */
export class MediaProblem extends Error {
  constructor(message, permission) {
    super(message);
    this.permission = permission;
  }
}

function withinLimits(file) {
  const broken = brokenLimit(file);
  if (broken) throw new MediaProblem(broken.message);
  return file;
}

function orUnreadable(preparing, name) {
  return preparing.catch(() => {
    throw new MediaProblem(t('media.errors.unreadable', { name }));
  });
}

export async function toPhoto(asset) {
  const name = asset.fileName ?? 'photo.jpg';
  const prepared = await orUnreadable(preparePhoto(asset), name);
  return { kind: 'image', name, type: 'image/jpeg', ...prepared };
}

export async function toVideo(asset) {
  const name = asset.fileName ?? 'video.mp4';
  // Before compressing, which takes a while.
  const video = withinLimits({ kind: 'video', name, durationSec: secondsOf(asset) });
  return withinLimits({ ...video, ...(await orUnreadable(prepareVideo(asset), name)) });
}

export function toDocument({ uri, name, size, mimeType }) {
  const type = mimeType || 'application/octet-stream';
  return withinLimits({ kind: 'document', name, type, size, uri });
}

/** A browser's File, pasted or dropped. */
export function fromBrowserFile(file) {
  const { name, size, type } = file;
  const asset = { file, uri: URL.createObjectURL(file), fileName: name };
  if (type.startsWith('image/')) return toPhoto(asset);
  if (type.startsWith('video/')) return toVideo(asset);
  if (!DOCUMENT_TYPES[name.split('.').pop().toLowerCase()]) {
    throw new MediaProblem(t('media.errors.unsupported', { name }));
  }
  return toDocument({ uri: asset.uri, name, size, mimeType: type });
}

/** One at a time: several full-size photos at once exhaust a phone's memory. */
export async function prepareEach(assets, prepare, limit = Infinity) {
  if (assets.length > limit) throw new MediaProblem(t('media.errors.tooMany', { count: limit }));
  const files = [];
  for (const asset of assets) files.push(await prepare(asset));
  return files;
}
