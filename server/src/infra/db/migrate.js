import { importFolder } from '../importFolder.js';
import { conflict } from '../refusal.js';
import { schemaTools } from './schemaTools.js';

/**
 * Applies what is missing, all or nothing. Kysely's migrator takes no lock and no transaction on
 * SQLite, where a command may start at the same moment as the server.
 */
export async function migrate(database) {
  const migrations = await importFolder(new URL('./migrations/', import.meta.url));

  await database.transaction(async (db) => {
    await database.lock(db, 'migrations');
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const rows = await db.selectFrom('migrations').select('name').execute();
    const applied = rows.map((row) => row.name);

    if (applied.some((name) => !migrations.some((migration) => migration.name === name))) {
      throw conflict('newer_database', 'This database is from a newer release. Upgrade first.');
    }
    for (const { name, module } of migrations) {
      if (applied.includes(name)) continue;
      await module.up(schemaTools(db, database));
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
