import { clear, createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { saveFile } from './saveFile';

const store = createStore('kept-files', 'files');
let wipeCount = 0;

export async function fetchBlob({ uri, headers }) {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.blob();
}

export async function saveDownload({ name, type }, source) {
  await saveFile({ name, type, content: await fetchBlob(source) });
}

/** Here the bytes are an ArrayBuffer. A browser without storage still reads online. */
export async function readKeptDownload(mediaKey, source) {
  const wipesBefore = wipeCount;
  const kept = await get(mediaKey, store).catch(() => undefined);
  if (kept) return kept;
  const bytes = await (await fetchBlob(source)).arrayBuffer();
  if (wipeCount === wipesBefore) await set(mediaKey, bytes, store).catch(() => {});
  return bytes;
}

export async function keepOnlyDownloads(mediaKeys) {
  await delMany(
    (await keys(store)).filter((key) => !mediaKeys.includes(key)),
    store,
  );
}

export function forgetDownload(mediaKey) {
  return del(mediaKey, store);
}

export function forgetAllDownloads() {
  wipeCount += 1;
  return clear(store);
}
