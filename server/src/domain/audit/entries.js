import { insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';

/**
 * Records who did what; no actor means a server command. Admins read this log, so `details`
 * must hold nothing they may not see: no amounts, reasons or message text.
 */
export function audit(tx, action, subjectId, details) {
  return auditAll(tx, [{ action, subjectId, details }]);
}

/** An entry may name another role as its `reader`, which keeps it from admins. */
export function auditAll({ db, actor, now }, entries) {
  const rows = entries.map(({ action, subjectId, details = {}, reader = 'admin' }) => ({
    id: newId(),
    reader,
    actorId: actor?.id ?? null,
    action,
    subjectId,
    details: JSON.stringify(details),
    at: now,
  }));
  return insertAll(db, 'auditEntries', rows);
}
