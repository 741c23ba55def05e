import { setTimeout } from 'node:timers/promises';

// A process lock ends with its holder, however that ends, so there is never one to clear by hand.
// It has `tryTake({ shared })`, `isMine()`, `isTaken()`, `countHolders()` and `release()`.

/** Held by every server, and by a restore. Servers share it only if Redis joins them. */
export const SERVER_LOCK = 'server';

/** Held by a backup. No file is erased meanwhile. */
export const BACKUP_LOCK = 'backup';

// A holder that was killed a moment ago may still be closing.
const ATTEMPTS = 20;
const PAUSE_MS = 100;

export async function takeLock(lock, { shared = false } = {}) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    if (await lock.tryTake({ shared })) return true;
    await setTimeout(PAUSE_MS);
  }
  return false;
}

/** Runs `work` as the lock's only holder, or throws `refusal`. */
export async function whileHolding(database, name, refusal, work) {
  const lock = database.processLock(name);
  if (!(await takeLock(lock))) throw refusal;
  return work().finally(lock.release);
}
