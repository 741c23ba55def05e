import { loadMigrations } from '../../infra/db/migrate.js';
import { SERVER_LOCK, whileHolding } from '../../infra/db/processLocks.js';
import { createMediaStore } from '../../infra/media/store.js';
import { conflict } from '../../infra/refusal.js';
import { storedNames } from '../media/files.js';
import { readArchive } from './archive.js';
import { readCompany, writeCompany } from './contents.js';

function whileNoServerRuns(database, work) {
  const refusal = conflict('server_running', 'A server is using that database. Stop it first.');
  return whileHolding(database, SERVER_LOCK, refusal, () => database.transaction(work));
}

async function findUnusedFiles(db, store) {
  const rows = await db.selectFrom('mediaFiles').select('id').execute();
  const used = new Set(rows.flatMap(({ id }) => storedNames(id)));
  return (await store.names()).filter((name) => !used.has(name));
}

/**
 * All or nothing. Files are staged, put in place once the whole archive has proved sound, and
 * mean nothing until the commit; their names are unique, so they displace no other company's.
 */
export async function restore({ config, database }, path, { signOutEveryone, ...options }) {
  const store = createMediaStore({ config });
  const { manifest, parts, close } = await readArchive(path);
  const files = new Set();

  async function* pagesWhileStagingFiles() {
    let advance;
    for await (const { file, chunks, ...page } of parts) {
      if (!file) {
        yield page;
        continue;
      }
      files.add(file);
      await store.stage(file, chunks);
      (advance ??= options.progress('Files', manifest.fileCount))(1);
    }
    if (files.size === manifest.fileCount) return;
    throw conflict('counts_differ', `${path} holds ${files.size} of ${manifest.fileCount} files.`);
  }

  async function load(db) {
    const company = { contents: manifest, pages: pagesWhileStagingFiles() };
    const written = await writeCompany(database, db, company, options);
    if (signOutEveryone) await db.deleteFrom('sessions').execute();

    // Listed now, since a server may start and take uploads as soon as this commits.
    const replaced = await findUnusedFiles(db, store);
    const advance = options.progress('Saving files', files.size);
    for (const name of files) await store.keep(name).then(() => advance(1));
    return { ...written, replaced };
  }

  try {
    await loadMigrations(manifest.migrations, 'backup');
    const { replaced, ...written } = await whileNoServerRuns(database, load);
    if (options.overwrite) for (const name of replaced) await store.remove(name);
    return { ...written, fileCount: files.size, createdAt: manifest.createdAt };
  } catch (error) {
    for (const name of files) await store.unstage(name);
    throw error;
  } finally {
    close();
  }
}

/** Copies every record from one database to another, all or nothing. Files stay where they are. */
export function copyCompany(source, target, options) {
  return whileNoServerRuns(target, (db) =>
    source.snapshot(async (snapshot) =>
      writeCompany(target, db, await readCompany(source, snapshot), options),
    ),
  );
}
