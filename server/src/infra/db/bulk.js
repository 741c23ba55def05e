// Well inside both engines' parameter limits, and quick enough to compile without a stall.
const CHUNK_SIZE = 500;

export function chunksOf(items) {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

/** Inserts any number of rows, none included. `finish` may add a conflict clause. */
export async function insertAll(db, table, rows, finish = (query) => query) {
  for (const chunk of chunksOf(rows)) await finish(db.insertInto(table).values(chunk)).execute();
}

/** Runs a query with an `in` list for any number of values, none included. */
export async function forAll(values, queryFor) {
  const rows = [];
  for (const chunk of chunksOf(values)) rows.push(await queryFor(chunk).execute());
  return rows.flat();
}

/** Inserts rows, or where `key` is taken updates `columns`: by default all that the rows have. */
export function upsertAll(db, table, rows, key, columns = Object.keys(rows[0] ?? {})) {
  const updated = columns.filter((name) => name !== key);
  const given = (eb) =>
    Object.fromEntries(updated.map((name) => [name, eb.ref(`excluded.${name}`)]));
  return insertAll(db, table, rows, (query) =>
    query.onConflict((clash) => clash.column(key).doUpdateSet(given)),
  );
}
