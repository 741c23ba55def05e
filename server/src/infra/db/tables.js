import { sql } from 'kysely';

const PAGE_ROWS = 2000;

const CATALOGUE = {
  sqlite: {
    columns: sql`select t.name as "table", t.type = 'virtual' as "isVirtual", c.name, c.type
      from pragma_table_list t, pragma_table_info(t.name) c
      where t.schema = 'main' and t.type in ('table', 'virtual') and t.name not glob 'sqlite_*'
      order by t.name, c.cid`,
    references: sql`select t.name as child, k."table" as parent
      from sqlite_master t, pragma_foreign_key_list(t.name) k where t.type = 'table'`,
  },
  postgres: {
    columns: sql`select relname as "table", attname as name, format_type(atttypid, null) as type
      from pg_class t join pg_attribute on attrelid = t.oid
      where relnamespace = current_schema()::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped
        and not exists (select from pg_depend where objid = t.oid and deptype = 'e')
      order by relname, attnum`,
    references: sql`select c.relname as child, p.relname as parent from pg_constraint
      join pg_class c on c.oid = conrelid join pg_class p on p.oid = confrelid
      where connamespace = current_schema()::regnamespace`,
  },
};

/** The database's own list of its tables, each after those that it refers to. */
export async function listTables({ engine }, db) {
  const { rows: columns } = await CATALOGUE[engine].columns.execute(db);
  const { rows: references } = await CATALOGUE[engine].references.execute(db);
  const seen = new Set();
  const tables = [];

  function add(name) {
    if (seen.has(name)) return;
    seen.add(name);
    const parents = references.filter(({ child }) => child === name).map(({ parent }) => parent);
    parents.forEach(add);
    const own = columns.filter(({ table }) => table === name);
    tables.push({
      name,
      columns: own.map(({ name, type }) => ({ name, type })),
      isVirtual: Boolean(own[0].isVirtual),
      refersToItself: parents.includes(name),
    });
  }
  for (const { table } of columns) add(table);
  return tables;
}

export async function countRows(db, table) {
  const { rows } = await sql`select count(*) as count from ${sql.id(table)}`.execute(db);
  return rows[0].count;
}

async function* sqlitePages(db, { name }, columns) {
  let last = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const { rows } = await sql`select ${columns}, rowid as "_rowid" from ${sql.id(name)}
      where rowid > ${last} order by rowid limit ${PAGE_ROWS}`.execute(db);
    if (rows.length === 0) return;
    last = rows.at(-1)._rowid;
    yield rows;
  }
}

async function* postgresPages(db, { name, refersToItself }, columns) {
  // Ids sort by creation, so a row follows the one that it refers to.
  const order = refersToItself ? sql`order by id` : sql``;
  const query = sql`select ${columns} from ${sql.id(name)} ${order}`;
  await sql`declare pages no scroll cursor for ${query}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(PAGE_ROWS)} from pages`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close pages`.execute(db);
}

/** Inside a transaction, a table's rows a page at a time, each row as an array of its values. */
export async function* readPages({ engine }, db, table) {
  // JSON stays text, which keeps its `null` apart from SQL's.
  const columns = table.columns.map(({ name, type }) =>
    /json/i.test(type) ? sql`cast(${sql.id(name)} as text) as ${sql.id(name)}` : sql.id(name),
  );
  const pages = engine === 'sqlite' ? sqlitePages : postgresPages;
  for await (const rows of pages(db, table, sql.join(columns))) {
    yield rows.map((row) => table.columns.map(({ name }) => row[name]));
  }
}

/** Inserts one of those pages as a single parameter, which is far quicker than one per value. */
export function writePage({ engine }, db, table, columnNames, rows) {
  const isSqlite = engine === 'sqlite';
  const values = columnNames.map((name, index) => {
    const value = sql`value ->> ${sql.lit(index)}`;
    const { type } = table.columns.find((column) => column.name === name);
    return isSqlite ? value : sql`cast(${value} as ${sql.raw(type)})`;
  });
  const each = sql.raw(isSqlite ? 'json_each' : 'jsonb_array_elements');
  return sql`insert into ${sql.id(table.name)} (${sql.join(columnNames.map((name) => sql.id(name)))})
    select ${sql.join(values)} from ${each}(${JSON.stringify(rows)})`.execute(db);
}
