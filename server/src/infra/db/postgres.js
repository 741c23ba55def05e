import { Kysely, PostgresDialect, PostgresQueryCompiler, sql } from 'kysely';
import pg from 'pg';
import { createPostgresLock } from './postgresLock.js';

const DEADLOCK = '40P01';
const ATTEMPTS = 5;

const columnTypes = {
  // Byte order, as in SQLite, so that both engines sort and compare alike.
  text: sql`text collate "C"`,
  integer: 'bigint',
  boolean: 'boolean',
  json: 'json',
};

class Compiler extends PostgresQueryCompiler {
  addParameter(value) {
    super.addParameter(value instanceof Date ? value.toISOString() : value);
  }
}

class Dialect extends PostgresDialect {
  createQueryCompiler() {
    return new Compiler();
  }
}

function numbersAsNumbers() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

export async function openPostgres(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 15_000,
    types: numbersAsNumbers(),
  });
  // Without listeners, a restart of PostgreSQL would end this process too.
  pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  await pool.query('select 1');
  const db = new Kysely({ dialect: new Dialect({ pool }) });

  async function transaction(work, attempt = 1) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (error.code !== DEADLOCK || attempt === ATTEMPTS) throw error;
      return transaction(work, attempt + 1);
    }
  }

  return {
    engine: 'postgres',
    columnTypes,
    reader: db,
    transaction,
    async lock(trx, name) {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
    },
    snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
    processLock: (name) => createPostgresLock(pool, name),
    // Not a stored id, which a copy of the database would carry along.
    async identify() {
      const { rows } = await sql`select system_identifier || '-' || oid as identity
        from pg_control_system(), pg_database where datname = current_database()`.execute(db);
      return rows[0].identity;
    },
    close: () => pool.end(),
  };
}
