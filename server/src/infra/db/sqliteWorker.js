import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

const DECODERS = { boolean: Boolean, json_text: JSON.parse };

const database = new Database(workerData.file, { timeout: 30_000 });
database.pragma('journal_mode = WAL');
// In WAL mode the library's default, NORMAL, loses acknowledged commits in a power cut.
database.pragma('synchronous = FULL');
database.pragma('foreign_keys = ON');
// Deleted messages must not linger in the file's free pages.
database.pragma('secure_delete = ON');
database.pragma(`query_only = ${workerData.readOnly}`);

// PostgreSQL's names for these, so that a query is written once.
const pure = { deterministic: true };
database.function('strpos', pure, (text, part) => text && text.indexOf(part) + 1);
database.function('greatest', pure, (a, b) => (a === null || (b !== null && b > a) ? b : a));
database.function('least', pure, (a, b) => (a === null || (b !== null && b < a) ? b : a));

const statements = new LRUCache({ max: 1000, memoMethod: prepare });

function prepare(sql) {
  const statement = database.prepare(sql);
  const decoders = (statement.reader ? statement.columns() : [])
    .map(({ name, type }) => [name, DECODERS[type?.toLowerCase()]])
    .filter(([, decode]) => decode);
  return { statement, decoders };
}

function encode(value) {
  if (typeof value === 'boolean') return BigInt(value);
  // The library binds every number as a float, which would turn 1 into '1.0' and 7 / 2 into 3.5.
  return Number.isSafeInteger(value) ? BigInt(value) : value;
}

function execute({ sql, parameters }) {
  // SQLite has already rolled back by itself after a full disk or an I/O error.
  if (sql === 'rollback' && !database.inTransaction) return { rows: [] };

  const { statement, decoders } = statements.memo(sql);
  const values = parameters.map(encode);
  if (!statement.reader)
    return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };

  const rows = statement.all(values);
  for (const [name, decode] of decoders) {
    for (const row of rows) if (row[name] !== null) row[name] = decode(row[name]);
  }
  // As text, rows cross to the main thread quicker than when cloned, and are quicker to use there.
  return { rowsAsJson: JSON.stringify(rows) };
}

parentPort.on('message', (query) => {
  if (query === 'close') {
    database.close();
    parentPort.close();
    return;
  }
  try {
    parentPort.postMessage({ result: execute(query) });
  } catch ({ message, code }) {
    parentPort.postMessage({ error: { message, code } });
  }
});
parentPort.postMessage({ result: 'open' });
