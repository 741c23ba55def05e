import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { wrongSetting } from '../config.js';
import { openSqlite } from './sqlite.js';

export function sqliteFileOf({ dataDir }) {
  return join(dataDir, 'companion.sqlite');
}

function blame(setting) {
  return (error) => {
    throw wrongSetting(setting, `cannot be used: ${error.message || error.code}`);
  };
}

/**
 * Opens the configured engine, without migrating it. Both offer:
 * - `reader`, `transaction(work)`, and `lock(tx, name)`, which lasts to the commit.
 * - `snapshot(work)`: reads that all see one instant, and hold up no writer.
 * - `processLock(name)`: see `processLocks.js`.
 * - `identify()`: the same text for all the servers of one database, and for no other.
 */
export async function openDatabase(config, log) {
  if (config.inMemory) return openSqlite(':memory:');
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 }).catch(blame('DATA_DIR'));
  if (!config.databaseUrl) return openSqlite(sqliteFileOf(config)).catch(blame('DATA_DIR'));

  const { openPostgres } = await import('./postgres.js');
  return openPostgres(config.databaseUrl, log).catch(blame('DATABASE_URL'));
}
