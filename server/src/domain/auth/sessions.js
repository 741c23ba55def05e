import { DAY, HOUR, after } from '@companion/rules/common/durations';
import { forAll } from '../../infra/db/bulk.js';
import { createContext } from '../../infra/context.js';
import { createBatcher } from '../../infra/db/batcher.js';
import { digest, newId, newSecret } from '../../infra/ids.js';
import { audit } from '../audit/entries.js';
import { ACCESS_CHANGED, findActor, requireByEmail } from '../people/accounts.js';

const IDLE_LIMIT = 30 * DAY;
const AGE_LIMIT = 90 * DAY;
// Use is recorded this coarsely so that reading costs no write.
const USE_PRECISION = HOUR;

function isExpired(eb, now) {
  return eb.or([
    eb('lastUsedAt', '<=', after(now, -IDLE_LIMIT)),
    eb('createdAt', '<=', after(now, -AGE_LIMIT)),
  ]);
}

export async function startSession({ db, now }, employeeId, platform = null) {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({
      id: newId(),
      tokenHash: digest(token),
      employeeId,
      platform,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return token;
}

export function issueToken(context, email) {
  return context.transact(async (tx) => {
    const { id } = await requireByEmail(tx, email);
    await audit(tx, 'token.issued', id);
    return startSession(tx, id, 'script');
  });
}

// A whole office opens the app in the same minute, and would otherwise queue for a commit each.
function createUseRecorder(services) {
  return createBatcher(services.database, (ids) =>
    createContext(services).transact(async ({ db, now }) => {
      await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', 'in', ids).execute();
      return ids;
    }),
  );
}

/** The caller behind a token's hash, or undefined when the token is dead. */
export async function resumeSession(context, tokenHash) {
  const { db, now } = context;
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where((eb) => eb.not(isExpired(eb, now)))
    .executeTakeFirst();
  const actor = session && (await findActor(context, session.employeeId));
  if (!actor) return undefined;

  if (session.lastUsedAt < after(now, -USE_PRECISION)) {
    await context.services
      .part(createUseRecorder)(session.id)
      // A full disk must not stop people from reading.
      .catch((error) => context.services.log.warn({ err: error }, 'could not record token use'));
  }
  return { ...actor, sessionId: session.id };
}

export function endSession(context) {
  return context.transact(async (tx) => {
    await tx.db.deleteFrom('sessions').where('id', '=', tx.actor.sessionId).execute();
    tx.signal(ACCESS_CHANGED, [tx.actor.id]);
  });
}

export async function endAllSessions(tx, employeeIds) {
  if (employeeIds.length === 0) return;
  await forAll(employeeIds, (ids) => tx.db.deleteFrom('sessions').where('employeeId', 'in', ids));
  tx.signal(ACCESS_CHANGED, employeeIds);
}

export async function listSessions({ db, now, actor }, employeeId) {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'platform', 'createdAt', 'lastUsedAt'])
    .where('employeeId', '=', employeeId)
    .where((eb) => eb.not(isExpired(eb, now)))
    .orderBy('id', 'desc')
    .execute();
  return { items: sessions.map((row) => ({ ...row, isCurrent: row.id === actor.sessionId })) };
}

/** An admin signs someone out: everywhere, or given an `id`, on that phone or browser. */
export function revokeSessions(context, { employeeId, id }) {
  return context.transact(async (tx) => {
    const ended = await tx.db
      .deleteFrom('sessions')
      .where((eb) => eb.and({ employeeId, id }))
      .returning('id')
      .execute();
    if (ended.length === 0) return;
    await audit(tx, 'session.revoked', employeeId, { count: ended.length });
    tx.signal(ACCESS_CHANGED, [employeeId]);
  });
}

export async function forgetExpiredSessions({ db, now }) {
  await db
    .deleteFrom('sessions')
    .where((eb) => isExpired(eb, now))
    .execute();
}
