import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY } from '@companion/rules/common/durations';
import { digest } from '../ids.js';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

function ignoreMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

export async function flush(path, flags) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

// Windows cannot flush a folder, and journals its entries anyway.
export async function flushFolder(path) {
  if (process.platform !== 'win32') await flush(path, 'r');
}

export function createDiskStore(root) {
  const incoming = join(root, 'incoming');
  const stagedPath = (name) => join(incoming, name);
  // 256 subfolders keep each one small.
  const keptPath = (name) =>
    join(root, Buffer.from(digest(name), 'base64url').toString('hex', 0, 1), name);

  return {
    async stage(name, chunks) {
      await mkdir(incoming, PRIVATE_FOLDER);
      await writeFile(stagedPath(name), chunks, { mode: 0o600 });
      return stagedPath(name);
    },

    unstage: (name) => rm(stagedPath(name), { force: true }),

    async keep(name) {
      const folder = dirname(keptPath(name));
      const [isNewFolder] = await Promise.all([
        mkdir(folder, PRIVATE_FOLDER),
        flush(stagedPath(name), 'r+'),
      ]);
      await rename(stagedPath(name), keptPath(name));
      await Promise.all([flushFolder(folder), isNewFolder && flushFolder(root)]);
    },

    async open(name) {
      const found = await stat(keptPath(name)).catch(ignoreMissing);
      return (
        found && { size: found.size, read: (range) => createReadStream(keptPath(name), range) }
      );
    },

    remove: (name) => rm(keptPath(name), { force: true }),

    async names() {
      const entries = (await readdir(root).catch(ignoreMissing)) ?? [];
      const folders = entries.filter((name) => /^[\da-f]{2}$/.test(name));
      return (await Promise.all(folders.map((name) => readdir(join(root, name))))).flat();
    },

    /** Removes what a crash left staged. File times follow the machine's clock, so this does too. */
    async dropAbandoned() {
      for (const name of (await readdir(incoming).catch(ignoreMissing)) ?? []) {
        const found = await stat(stagedPath(name)).catch(ignoreMissing);
        if (found?.mtimeMs < Date.now() - DAY) await rm(stagedPath(name), { force: true });
      }
    },
  };
}
