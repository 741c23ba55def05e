import { onceForKey } from './idempotency.js';

/**
 * What every domain function takes first: who asks, the time, and a way to the database.
 * Outside `transact`, `db` is for reading. Inside, the same shape is bound to the transaction,
 * so a query works in both places and commands nest.
 */
export function createContext(services, { actor = null, idempotency = null } = {}) {
  const { database, clock, bus, relay, log } = services;

  async function transact(work) {
    let envelopes;
    let followUps;

    const result = await database.transaction(async (db) => {
      // PostgreSQL may run this again after a deadlock.
      envelopes = [];
      followUps = [];
      const tx = {
        services,
        actor,
        now: clock.now(),
        db,
        transact(nested) {
          return nested(this);
        },
        lock: (name) => database.lock(db, name),
        publish: (audience, type, data) => envelopes.push({ audience, event: { type, data } }),
        signal: (name, data) => envelopes.push({ signal: name, data }),
        afterCommit: (followUp) => followUps.push(followUp),
      };
      const outcome = await (idempotency ? onceForKey(tx, idempotency, () => work(tx)) : work(tx));
      await relay.store(tx, envelopes);
      return outcome;
    });

    bus.send(envelopes);
    for (const followUp of followUps) {
      try {
        await followUp();
      } catch (error) {
        log.error({ err: error }, 'work after a commit failed');
      }
    }
    return result;
  }

  return {
    services,
    actor,
    idempotency,
    now: clock.now(),
    db: database.reader,
    transact,
    publish: (audience, type, data) => bus.send([{ audience, event: { type, data } }]),
  };
}
