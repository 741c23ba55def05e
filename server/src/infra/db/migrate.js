import { importFolder } from '../importFolder.js';
import { conflict } from '../refusal.js';
import { schemaTools } from './schemaTools.js';

/** This release's migrations. Refuses `subject` if it has been through any other. */
export async function loadMigrations(applied, subject = 'database') {
  const migrations = await importFolder(new URL('./migrations/', import.meta.url));
  if (applied.some((name) => !migrations.some((migration) => migration.name === name))) {
    throw conflict('newer_database', `This ${subject} is from a newer release. Upgrade first.`);
  }
  return migrations;
}

export async function appliedMigrations(db) {
  const rows = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  return rows.map((row) => row.name);
}

/** Inside a transaction, applies what is missing: all of it, or `only` those named. */
export async function applyMigrations(database, db, only) {
  await database.lock(db, 'migrations');
  await db.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const applied = await appliedMigrations(db);

  for (const { name, module } of await loadMigrations(applied)) {
    if (applied.includes(name) || (only && !only.includes(name))) continue;
    await module.up(schemaTools(db, database));
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/**
 * Applies what is missing, all or nothing. Kysely's migrator takes no lock and no transaction on
 * SQLite, where a command may start at the same moment as the server.
 */
export function migrate(database) {
  return database.transaction((db) => applyMigrations(database, db));
}
