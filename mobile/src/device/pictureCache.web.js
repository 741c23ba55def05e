import { fetchBlob } from './downloads.web';
import { readBlob } from './queuedFiles.web';

const CAPACITY = 300;
// By address, least recently used first. In memory only: the browser's disk cache outlives sign-out.
const pictures = new Map();

function keep(uri, picture) {
  pictures.delete(uri);
  pictures.set(uri, picture);
  if (pictures.size > CAPACITY) forgetPicture(pictures.keys().next().value);
  return picture.loading;
}

function startLoading(uri, blob) {
  const picture = {};
  picture.loading = blob.then((bytes) => (picture.objectUrl = URL.createObjectURL(bytes)));
  picture.loading.catch(() => pictures.get(uri) === picture && pictures.delete(uri));
  return picture;
}

export function loadedPicture(uri) {
  return pictures.get(uri)?.objectUrl;
}

/** Resolves to an object URL. */
export function loadPicture(source) {
  return keep(source.uri, pictures.get(source.uri) ?? startLoading(source.uri, fetchBlob(source)));
}

export function rememberPicture(uri, localUri) {
  return keep(uri, startLoading(uri, readBlob(localUri)));
}

export async function forgetPicture(uri) {
  const picture = pictures.get(uri);
  pictures.delete(uri);
  await picture?.loading.then(URL.revokeObjectURL, () => {});
}

export function forgetAllPictures() {
  return Promise.all([...pictures.keys()].map(forgetPicture));
}
