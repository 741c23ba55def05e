import { sql } from 'kysely';
import { appliedMigrations, applyMigrations, loadMigrations } from '../../infra/db/migrate.js';
import { SEARCH_TABLES } from '../../infra/db/searchIndex.js';
import { countRows, listTables, readPages, writePage } from '../../infra/db/tables.js';
import { conflict } from '../../infra/refusal.js';

// A company's contents are `{ migrations, tables: [{ name, columns, rowCount }] }`, and its rows
// travel as pages, `{ table, rows }`, in the tables' order. Neither depends on the engine.

const NOT_COPIED = ['migrations', 'relayedEnvelopes', ...SEARCH_TABLES];

function isCopied({ name, isVirtual }) {
  return !isVirtual && !NOT_COPIED.includes(name);
}

export function totalRows({ tables }) {
  return tables.reduce((total, { rowCount }) => total + rowCount, 0);
}

/** Inside a snapshot: what the database holds, and its pages. */
export async function readCompany(database, db) {
  const migrations = await appliedMigrations(db);
  await loadMigrations(migrations);
  const found = (await listTables(database, db)).filter(isCopied);
  const tables = [];
  for (const { name, columns } of found) {
    const rowCount = await countRows(db, name);
    tables.push({ name, columns: columns.map((column) => column.name), rowCount });
  }

  async function* pages() {
    for (const table of found) {
      for await (const rows of readPages(database, db, table)) yield { table: table.name, rows };
    }
  }
  return { contents: { migrations, tables }, pages: pages() };
}

async function clear(database, db, overwrite) {
  const tables = await listTables(database, db);
  const names = tables.map(({ name }) => name);
  if (names.length > 0 && !['migrations', 'employees'].every((name) => names.includes(name))) {
    throw conflict('foreign_database', 'That database belongs to another program. Use a new one.');
  }
  // Every other record is somebody's.
  if (names.length > 0 && !overwrite && (await countRows(db, 'employees')) > 0) {
    throw conflict(
      'would_overwrite',
      'There is already a company there. Add --overwrite to replace it and all its data.',
    );
  }
  for (const name of names.reverse()) await db.schema.dropTable(name).execute();
}

/**
 * Inside a transaction, makes the database hold exactly this company: it builds the schema that
 * the rows were read from, loads and counts them, and only then applies any later migrations.
 */
export async function writeCompany(database, db, { contents, pages }, { overwrite, progress }) {
  await database.lock(db, 'migrations');
  await clear(database, db, overwrite);
  await applyMigrations(database, db, contents.migrations);

  const targets = new Map((await listTables(database, db)).map((table) => [table.name, table]));
  // Someone may have kept a table of their own beside the company's.
  const skipped = contents.tables.filter(({ name }) => !targets.has(name));
  const tables = contents.tables.filter(({ name }) => targets.has(name));
  // Rows that a migration inserted are among the copied ones.
  for (const { name } of tables.toReversed()) await db.deleteFrom(name).execute();

  const advance = progress('Records', totalRows(contents));
  for await (const { table, rows } of pages) {
    const columns = tables.find(({ name }) => name === table)?.columns;
    if (columns) await writePage(database, db, targets.get(table), columns, rows);
    advance(rows.length);
  }

  for (const { name, rowCount } of tables) {
    const count = await countRows(db, name);
    if (count === rowCount) continue;
    throw conflict('counts_differ', `${name} should have ${rowCount} records, and got ${count}.`);
  }
  await applyMigrations(database, db);
  if (database.engine === 'postgres') await sql`analyze`.execute(db);
  return { tables, skipped };
}
