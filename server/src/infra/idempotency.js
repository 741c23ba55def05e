import { DAY, after } from '@companion/rules/common/durations';
import { conflict } from './refusal.js';

/**
 * Runs `work` once per person and key, inside its own transaction, and gives a repeat the first
 * result. A refusal rolls the key back with everything else, so it may be tried again.
 */
export async function onceForKey({ db, actor, now }, { key, fingerprint }, work) {
  const identity = { employeeId: actor.id, key };
  const claimed = await db
    .insertInto('idempotencyKeys')
    .values({ ...identity, fingerprint, createdAt: now })
    .onConflict((clash) => clash.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const first = await db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'outcome'])
      .where((eb) => eb.and(identity))
      .executeTakeFirstOrThrow();
    if (first.fingerprint === fingerprint) return first.outcome.result;
    throw conflict('idempotency_key_reused', 'This Idempotency-Key was used for another request');
  }

  const result = await work();
  await db
    .updateTable('idempotencyKeys')
    .set({ outcome: JSON.stringify({ result }) })
    .where((eb) => eb.and(identity))
    .execute();
  return result;
}

export async function forgetOldKeys({ db, now }) {
  await db.deleteFrom('idempotencyKeys').where('createdAt', '<', after(now, -DAY)).execute();
}
