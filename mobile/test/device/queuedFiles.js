import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { keepCopies, queuedNameOf } from '../../src/device/queuedUris';
import { storage } from './storage';

const FOLDER = 'queued-files/';

export const queuedFiles = {
  keep: (id, file) =>
    keepCopies(id, file, async (uri, name) =>
      storage.set(FOLDER + name, await readFile(uri, 'base64')),
    ),
  discard: (id) => storage.removeUnder(`${FOLDER}${id}/`),
  discardAll: () => storage.removeUnder(FOLDER),
};

export async function locateFile(uri) {
  return uri;
}

export async function appendFile(form, field, { uri, name, type }) {
  const queuedName = queuedNameOf(uri);
  const bytes = queuedName
    ? Buffer.from(await storage.get(FOLDER + queuedName), 'base64')
    : await readFile(uri);
  form.append(field, new Blob([bytes], { type }), name);
}
