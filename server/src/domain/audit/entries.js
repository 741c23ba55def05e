import { newId } from '../../infra/ids.js';

/**
 * Records who did what; no actor means a server command. Admins read this log, so `details`
 * must hold nothing they may not see: no amounts, reasons or message text.
 */
export async function audit({ db, actor, now }, action, subjectId, details = {}) {
  await db
    .insertInto('auditEntries')
    .values({
      id: newId(),
      actorId: actor?.id ?? null,
      action,
      subjectId,
      details: JSON.stringify(details),
      at: now,
    })
    .execute();
}
