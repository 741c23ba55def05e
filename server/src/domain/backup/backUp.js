import { stat } from 'node:fs/promises';
import { migrate } from '../../infra/db/migrate.js';
import { BACKUP_LOCK, whileHolding } from '../../infra/db/processLocks.js';
import { listTables } from '../../infra/db/tables.js';
import { createMediaStore } from '../../infra/media/store.js';
import { conflict } from '../../infra/refusal.js';
import { storedNames } from '../media/files.js';
import { readArchive, writeArchive } from './archive.js';
import { readCompany, totalRows } from './contents.js';

async function refuseToReplaceOtherFile(path) {
  if (!(await stat(path).catch(() => undefined))?.size) return;
  const earlier = await readArchive(path).catch(() => {
    throw conflict('not_a_backup', `${path} exists and is not a backup. Choose another name.`);
  });
  earlier.close();
}

/** The stored names of the files that the snapshot refers to, and the keys that have none. */
async function findFiles(db, store) {
  const rows = await db
    .selectFrom('mediaFiles')
    .select('id')
    .where('status', '!=', 'released')
    .execute();
  const keys = rows.map(({ id }) => id);
  const stored = new Set(await store.names());
  return {
    names: keys.flatMap(storedNames).filter((name) => stored.has(name)),
    missing: keys.filter((key) => !stored.has(key)),
  };
}

/**
 * Copies the company as it is at one instant. A file is stored before its row and never changes,
 * and none is erased while the lock is held, so the files can follow after the snapshot has ended.
 */
export async function backUp({ config, database, clock }, path, { progress }) {
  const store = createMediaStore({ config });
  await refuseToReplaceOtherFile(path);
  // Otherwise it is left as it is: this may be the backup before an upgrade.
  if ((await listTables(database, database.reader)).length === 0) await migrate(database);

  async function copyRecords(archive, db) {
    const createdAt = clock.now();
    const { contents, pages } = await readCompany(database, db);
    const files = await findFiles(db, store);
    await archive.addManifest({ createdAt, ...contents, fileCount: files.names.length });

    const rowCount = totalRows(contents);
    const advance = progress('Records', rowCount);
    for await (const page of pages) {
      await archive.addPage(page);
      advance(page.rows.length);
    }
    return { rowCount, ...files };
  }

  async function copyAll(archive) {
    const { rowCount, names, missing } = await database.snapshot((db) => copyRecords(archive, db));
    const advance = progress('Files', names.length);
    for (const name of names) {
      const file = await store.open(name);
      // The lock is lost if PostgreSQL restarts.
      if (!file) throw conflict('file_erased', 'A file was erased during the backup. Try again.');
      await archive.addFile(name, file);
      advance(1);
    }
    return { rowCount, fileCount: names.length, missing };
  }

  const refusal = conflict('backup_running', 'Another backup of this company is running.');
  return whileHolding(database, BACKUP_LOCK, refusal, () => writeArchive(path, copyAll));
}
