import pg from 'pg';
import { newId } from '../ids.js';

const KEY = `hashtextextended('process:' || $1, 0)`;
const PATIENCE_MS = 5000;

// A machine that loses power closes no connection. These free its lock within about ten seconds.
const NOTICE_DEAD_PEER =
  'set tcp_keepalives_idle = 4; set tcp_keepalives_interval = 2; set tcp_keepalives_count = 3;' +
  'set tcp_user_timeout = 10000';

// After a network fault, PostgreSQL may not know yet that this lock's last connection is gone.
const END_PREDECESSOR = `select pg_terminate_backend(pid) from pg_stat_activity
  where application_name = current_setting('application_name') and pid <> pg_backend_pid()`;

const COUNT_HOLDERS = `select count(*)::int as answer
  from pg_locks mine join pg_locks other using (locktype, database, classid, objid, objsubid)
  where locktype = 'advisory' and mine.pid = pg_backend_pid() and other.granted`;

async function ask(client, query, ...values) {
  return (await client.query(query, values)).rows[0].answer;
}

/** An advisory lock on a connection of its own. */
export function createPostgresLock(pool, name) {
  const label = `companion ${name} ${newId()}`;
  let client;

  async function release() {
    const ending = client;
    client = undefined;
    await ending?.end();
  }

  async function tryTake({ shared }) {
    await release();
    const fresh = new pg.Client({
      connectionString: pool.options.connectionString,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    }).on('error', () => {});
    const attempt = shared ? 'pg_try_advisory_lock_shared' : 'pg_try_advisory_lock';
    try {
      await fresh.connect();
      // Not a connection option, which DATABASE_URL could override with a name that others share.
      await fresh.query(`set application_name = '${label}'; ${NOTICE_DEAD_PEER}`);
      await fresh.query(END_PREDECESSOR);
      if (await ask(fresh, `select ${attempt}(${KEY}) as answer`, name)) client = fresh;
    } finally {
      if (!client) await fresh.end();
    }
    return Boolean(client);
  }

  return {
    tryTake,
    isMine: () => ask(client, 'select true as answer').catch(() => false),
    isTaken: () => ask(pool, `select not pg_try_advisory_xact_lock_shared(${KEY}) as answer`, name),
    countHolders: () => ask(client, COUNT_HOLDERS),
    release,
  };
}
