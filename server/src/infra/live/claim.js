import { SECOND } from '@companion/rules/common/durations';
import { SERVER_LOCK, takeLock } from '../db/processLocks.js';
import { conflict } from '../refusal.js';
import { repeat } from '../repeat.js';
import { askToResync } from './resync.js';

const ADVICE = {
  sqlite: 'To run several servers, use PostgreSQL (DATABASE_URL) and Redis (REDIS_URL).',
  postgres: 'To run several servers, set REDIS_URL on every one.',
};

/**
 * Refuses to serve a database beside a server whose events this one would never hear. The lock
 * goes when PostgreSQL restarts, so it is taken again; `lost` resolves if a rival got there first.
 */
export async function claimDatabase({ config, database, bus, log }) {
  const lock = database.processLock(SERVER_LOCK);
  const shared = database.engine === 'postgres' && Boolean(config.redisUrl);
  const refusal = conflict(
    'database_in_use',
    `Another server, or a restore, is using this database. ${ADVICE[database.engine]}`,
  );
  if (!(await takeLock(lock, { shared }))) throw refusal;

  let isHeld = true;
  let giveUp;
  const lost = new Promise((resolve) => (giveUp = resolve));
  const stopWatching = repeat(SECOND, log, async () => {
    isHeld = await lock.isMine();
    if (isHeld) return;
    isHeld = await takeLock(lock, { shared });
    if (!isHeld) return giveUp(refusal);
    log.warn('the database is back after an outage');
    // A commit may have gone through with its answer, and so its event, lost.
    askToResync(bus);
  });

  return {
    lost,
    isHeld: () => isHeld,
    countServers: lock.countHolders,
    release: () => stopWatching().then(lock.release),
  };
}
