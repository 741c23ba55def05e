import { DAY, after } from '@companion/rules/common/durations';
import { forAll, insertAll } from './db/bulk.js';
import { Refusal, conflict } from './refusal.js';

function keyReused() {
  return conflict('idempotency_key_reused', 'This Idempotency-Key was used for another request');
}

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
    throw keyReused();
  }

  const result = await work();
  await db
    .updateTable('idempotencyKeys')
    .set({ outcome: JSON.stringify({ result }) })
    .where((eb) => eb.and(identity))
    .execute();
  return result;
}

function identityOf({ employeeId, key }) {
  return `${employeeId} ${key}`;
}

async function readUsedKeys({ db }, claims) {
  const rows = await forAll(claims, (some) => {
    const all = (column) => some.map((claim) => claim[column]);
    return db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where('employeeId', 'in', all('employeeId'))
      .where('key', 'in', all('key'));
  });
  return new Map(rows.map((row) => [identityOf(row), row]));
}

/**
 * The same for a batch of `{ actor, idempotency }`, in two statements. `work(requests)` takes the
 * new ones and gives each a result or a Refusal. The caller's lock keeps repeats in other batches
 * waiting; a key taken meanwhile by another route fails the transaction.
 */
export async function onceForEachKey(tx, requests, work) {
  const claims = requests.map(
    ({ actor, idempotency }) => idempotency && { ...idempotency, employeeId: actor.id },
  );
  const used = await readUsedKeys(tx, claims.filter(Boolean));
  const fresh = [];
  const firsts = requests.map((request, index) => {
    const claim = claims[index];
    const earlier = claim && used.get(identityOf(claim));
    if (earlier) return earlier;
    const first = { request, claim, fingerprint: claim?.fingerprint };
    if (claim) used.set(identityOf(claim), first);
    fresh.push(first);
    return first;
  });

  const results = fresh.length > 0 ? await work(fresh.map(({ request }) => request)) : [];
  for (const [index, result] of results.entries()) fresh[index].outcome = { result };
  const rows = fresh
    .filter(({ claim, outcome }) => claim && !(outcome.result instanceof Refusal))
    .map(({ claim, outcome }) => ({
      ...claim,
      outcome: JSON.stringify(outcome),
      createdAt: tx.now,
    }));
  await insertAll(tx.db, 'idempotencyKeys', rows);

  return firsts.map(({ fingerprint, outcome }, index) =>
    fingerprint === claims[index]?.fingerprint ? outcome.result : keyReused(),
  );
}

export async function forgetOldKeys({ db, now }) {
  await db.deleteFrom('idempotencyKeys').where('createdAt', '<', after(now, -DAY)).execute();
}
