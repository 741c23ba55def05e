import { File, Paths } from 'expo-file-system';
import { deleteAll } from './folders';

/** Deletes the copy that a picker made in the app's cache, and never the original. */
export function releasePickedFile({ uri }) {
  if (uri.startsWith(Paths.cache.uri)) deleteAll(new File(uri));
}
