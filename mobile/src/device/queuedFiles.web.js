import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { keepCopies, queuedNameOf } from './queuedUris';

const store = createStore('queued-files', 'files');
const objectUrls = new Map();

export async function readBlob(uri) {
  const name = queuedNameOf(uri);
  const blob = await (name ? get(name, store) : (await fetch(uri)).blob());
  if (!blob) throw new Error('The file is gone');
  return blob;
}

async function discardUnder(prefix) {
  const names = (await keys(store)).filter((name) => name.startsWith(prefix));
  for (const name of names) {
    URL.revokeObjectURL(objectUrls.get(name));
    objectUrls.delete(name);
  }
  await delMany(names, store);
}

export const queuedFiles = {
  keep: (id, file) =>
    keepCopies(id, file, async (uri, name) => {
      await set(name, await readBlob(uri), store);
      // The page's own copy goes on being shown, and is freed with the queued one.
      objectUrls.set(name, uri);
    }),
  discard: (id) => discardUnder(`${id}/`),
  discardAll: () => discardUnder(''),
};

export async function locateFile(uri) {
  const name = queuedNameOf(uri);
  if (!name) return uri;
  if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(await readBlob(uri)));
  return objectUrls.get(name);
}

export async function appendFile(form, field, { uri, name }) {
  form.append(field, await readBlob(uri), name);
}
