import { newId } from '../ids.js';
import { repeat } from '../repeat.js';

const POLL_MS = 200;
const KEPT_ROWS = 1000;

async function lastPosition(db) {
  const { position } = await db
    .selectFrom('relayedEnvelopes')
    .select((eb) => eb.fn.max('position').as('position'))
    .executeTakeFirstOrThrow();
  return position;
}

/**
 * Passes envelopes between processes through the database. Signals always go this way, because a
 * revoked token must not depend on Redis; events do when they come from a `companion` command,
 * which has no sockets of its own.
 */
export function createRelay({ database, bus, log, hasSockets }) {
  const origin = newId();

  async function store(tx, envelopes) {
    const relayed = hasSockets ? envelopes.filter((envelope) => envelope.signal) : envelopes;
    if (relayed.length === 0) return;

    // Held to the commit, so that positions become visible in order.
    await tx.lock('relay');
    const position = (await lastPosition(tx.db)) + 1;
    await tx.db
      .insertInto('relayedEnvelopes')
      .values({ position, origin, envelopes: JSON.stringify(relayed) })
      .execute();
    await tx.db
      .deleteFrom('relayedEnvelopes')
      .where('position', '<', position - KEPT_ROWS)
      .execute();
  }

  async function follow() {
    let seen = await lastPosition(database.reader);
    return repeat(POLL_MS, log, async () => {
      const rows = await database.reader
        .selectFrom('relayedEnvelopes')
        .selectAll()
        .where('position', '>', seen)
        .orderBy('position')
        .execute();
      for (const row of rows) {
        seen = row.position;
        if (row.origin !== origin) bus.deliver(row.envelopes);
      }
    });
  }

  return { store, follow };
}
