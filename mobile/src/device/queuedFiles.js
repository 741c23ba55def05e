import { Directory, File, Paths } from 'expo-file-system';
import { deleteAll } from './folders';
import { keepCopies, queuedNameOf } from './queuedUris';

// Not the cache, which the system may empty while a message waits.
const FOLDER = 'queued';

export const queuedFiles = {
  keep(id, file) {
    new Directory(Paths.document, FOLDER, id).create({ intermediates: true, idempotent: true });
    return keepCopies(id, file, (uri, name) =>
      new File(uri).copy(new File(Paths.document, FOLDER, name), { overwrite: true }),
    );
  },
  discard: async (id) => deleteAll(new Directory(Paths.document, FOLDER, id)),
  discardAll: async () => deleteAll(new Directory(Paths.document, FOLDER)),
};

/** An address that pictures and players can open, for a picked or a queued file. */
export async function locateFile(uri) {
  const name = queuedNameOf(uri);
  const file = name ? new File(Paths.document, FOLDER, name) : new File(uri);
  if (!file.exists) throw new Error('The file is gone');
  return file.uri;
}

export async function appendFile(form, field, { uri, name, type }) {
  form.append(field, { uri: await locateFile(uri), name, type });
}
