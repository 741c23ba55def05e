import { readdir } from 'node:fs/promises';
import { sep } from 'node:path';

/** Imports a folder's modules in name order, so that adding an area edits no shared list. */
export async function importFolder(folderUrl, pattern = /^[^.]+\.js$/) {
  const files = await readdir(folderUrl, { recursive: true });
  const paths = files.map((file) => file.replaceAll(sep, '/')).filter((path) => pattern.test(path));
  return Promise.all(
    paths.sort().map(async (path) => ({
      name: path.replace(/\.js$/, ''),
      module: await import(new URL(path, folderUrl).href),
    })),
  );
}
