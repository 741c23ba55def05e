import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} from 'kysely';
import { newId } from '../ids.js';
import { createSqliteLock } from './sqliteLock.js';
import { openSqliteThread } from './sqliteThread.js';

const READER_COUNT = 2;

const columnTypes = {
  text: 'text',
  integer: 'integer',
  boolean: 'boolean',
  // The thread decodes columns by this declared type; "text" in it keeps `1` from becoming a number.
  json: sql`json_text`,
};

class Compiler extends SqliteQueryCompiler {
  // A write transaction already holds the whole file, so row locks have nothing to add.
  visitSelectModifier(node) {
    if (!['ForUpdate', 'ForShare', 'SkipLocked'].includes(node.modifier)) {
      super.visitSelectModifier(node);
    }
  }

  addParameter(value) {
    super.addParameter(value instanceof Date ? value.toISOString() : value);
  }
}

function connect(pool, begin = 'begin immediate') {
  const run = (statement) => (thread) => thread.executeQuery(CompiledQuery.raw(statement));
  const driver = {
    ...pool,
    async init() {},
    async destroy() {},
    beginTransaction: run(begin),
    commitTransaction: run('commit'),
    rollbackTransaction: run('rollback'),
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new Compiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

function oneAtATime(thread) {
  let queue = Promise.resolve();
  let release;
  return {
    acquireConnection() {
      return new Promise((acquired) => {
        queue = queue.then(() => {
          acquired(thread);
          return new Promise((released) => (release = released));
        });
      });
    },
    releaseConnection: async () => release(),
  };
}

function leastBusy(threads) {
  return {
    acquireConnection: async () => threads.reduce((a, b) => (b.backlog < a.backlog ? b : a)),
    async releaseConnection() {},
  };
}

async function snapshot(file, work) {
  const thread = await openSqliteThread(file, { readOnly: true });
  return connect(oneAtATime(thread), 'begin').transaction().execute(work).finally(thread.close);
}

export async function openSqlite(file) {
  const writerThread = await openSqliteThread(file, { readOnly: false });
  // An in-memory database is private to its connection, so there reads wait their turn to use it.
  const readerThreads = await Promise.all(
    Array.from({ length: file === ':memory:' ? 0 : READER_COUNT }, () =>
      openSqliteThread(file, { readOnly: true }),
    ),
  );
  const writer = connect(oneAtATime(writerThread));

  return {
    engine: 'sqlite',
    columnTypes,
    reader: readerThreads.length > 0 ? connect(leastBusy(readerThreads)) : writer,
    transaction: (work) => writer.transaction().execute(work),
    async lock() {},
    snapshot: (work) => snapshot(file, work),
    processLock: (name) => createSqliteLock(file === ':memory:' ? file : `${file}.${name}-lock`),
    // No other server can share this database.
    identify: async () => newId(),
    async close() {
      await Promise.all(readerThreads.map((thread) => thread.close()));
      await writer.connection().execute(() => writerThread.close());
    },
  };
}
