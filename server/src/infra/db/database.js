import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { wrongSetting } from '../config.js';
import { migrate } from './migrate.js';
import { openSqlite } from './sqlite.js';

async function openEngine({ databaseUrl, dataDir, inMemory }, log) {
  if (inMemory) return openSqlite(':memory:');
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch(blame('DATA_DIR'));
  if (!databaseUrl) return openSqlite(join(dataDir, 'companion.sqlite')).catch(blame('DATA_DIR'));

  const { openPostgres } = await import('./postgres.js');
  return openPostgres(databaseUrl, log).catch(blame('DATABASE_URL'));
}

function blame(setting) {
  return (error) => {
    throw wrongSetting(setting, `cannot be used: ${error.message || error.code}`);
  };
}

export async function openDatabase(config, log) {
  const database = await openEngine(config, log);
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
