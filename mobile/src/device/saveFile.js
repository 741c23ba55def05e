import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function folder() {
  return new Directory(Paths.cache, 'shared');
}

/** Hands text or bytes to the person as a file: the share sheet here, a download in a browser. */
export async function saveFile({ name, type, content }) {
  const file = new File(folder(), name.replace(/[/\\]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: type });
}

/** The receiving app reads a file after the sheet closes, so copies are removed only later. */
export function discardSavedFiles() {
  if (folder().exists) folder().delete();
}
