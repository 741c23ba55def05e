import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { z } from 'zod';
import { flush, flushFolder } from '../../infra/media/diskStore.js';
import { conflict, invalid } from '../../infra/refusal.js';

// A gzipped tar of `manifest.json`, then `tables/TABLE/N.json` for each page, then `media/NAME`.
const FORMAT = 1;
const MANIFEST = 'manifest.json';
const PAGE = /^tables\/([^/]+)\/\d+\.json$/;
const FILE = /^media\/(\w[\w.-]*)$/;
const MAX_JSON_BYTES = 500 * 2 ** 20;

const manifestShape = z.object({
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rowCount: z.int() })),
  fileCount: z.int(),
});

/** Writes beside `path` and renames at the end, so that a file of that name is always whole. */
export async function writeArchive(path, fill) {
  const partial = `${path}.partial`;
  const pack = tar.pack();
  let pageCount = 0;

  function add(name, size, chunks) {
    return pipeline(chunks, pack.entry({ name, size, mode: 0o600 }));
  }

  function addJson(name, value) {
    const bytes = Buffer.from(JSON.stringify(value));
    return add(name, bytes.length, [bytes]);
  }

  const writer = {
    addManifest: (manifest) => addJson(MANIFEST, { format: FORMAT, ...manifest }),
    addPage: ({ table, rows }) => addJson(`tables/${table}/${(pageCount += 1)}.json`, rows),
    addFile: (name, { size, read }) => add(`media/${name}`, size, read()),
  };

  await rm(partial, { force: true });
  const output = createWriteStream(partial, { flags: 'wx', mode: 0o600 });
  // Most of the bytes are photos and videos, which a higher level would only slow down.
  const written = pipeline(pack, createGzip({ level: 1 }), output);
  const filled = fill(writer).finally(() => pack.finalize());
  try {
    const [result] = await Promise.all([filled, written]);
    await flush(partial, 'r+');
    await rename(partial, path);
    await flushFolder(dirname(path));
    return result;
  } catch (error) {
    pack.destroy();
    await Promise.allSettled([written, filled]);
    await rm(partial, { force: true });
    throw error;
  }
}

/** Gzip checks its sum at the very end, so trust nothing until `parts` has been read through. */
export async function readArchive(path) {
  const extract = tar.extract();
  const finished = pipeline(createReadStream(path), createGunzip(), extract);
  finished.catch(() => {});
  const entries = extract[Symbol.asyncIterator]();

  function blameFile(error) {
    if (error.syscall) throw invalid('unreadable_file', `${path} cannot be read (${error.code}).`);
    throw invalid('damaged_backup', `${path} is not a backup, or is damaged or cut short.`);
  }

  async function readJson(entry) {
    if (entry.header.size > MAX_JSON_BYTES) throw new Error('too large');
    return JSON.parse(await buffer(entry));
  }

  async function* chunksOf(entry) {
    try {
      yield* entry;
    } catch (error) {
      blameFile(error);
    }
  }

  async function* parts() {
    try {
      for await (const entry of entries) {
        const [, table] = PAGE.exec(entry.header.name) ?? [];
        if (table) yield { table, rows: await readJson(entry) };
        else yield { file: FILE.exec(entry.header.name)[1], chunks: chunksOf(entry) };
      }
      await finished;
    } catch (error) {
      blameFile(error);
    }
  }

  async function readManifest() {
    const { value: entry } = await entries.next();
    if (entry.header.name !== MANIFEST) throw new Error('no manifest');
    const manifest = await readJson(entry);
    return manifest.format > FORMAT ? undefined : manifestShape.parse(manifest);
  }

  const close = () => extract.destroy();
  try {
    const manifest = await readManifest().catch(blameFile);
    if (manifest) return { manifest, parts: parts(), close };
    throw conflict('newer_database', 'This backup is from a newer release. Upgrade first.');
  } catch (error) {
    close();
    throw error;
  }
}
