import { forAll, insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { toPeople } from '../../infra/live/audience.js';

/**
 * Alerts people, unless they have turned the module off. A closed app gets no alerts, so each
 * is also kept in the inbox. `link` is a path in the app; `subjectId` lets it be withdrawn.
 */
export async function notify(
  tx,
  employeeIds,
  { module, title, body = '', link = null, subjectId = null },
) {
  const listening = await forAll([...new Set(employeeIds)], (chunk) =>
    tx.db
      .selectFrom('employees')
      .leftJoin('mutedModules', (join) =>
        join.onRef('employeeId', '=', 'id').on('module', '=', module),
      )
      .select('id')
      .where('id', 'in', chunk)
      .where('active', '=', true)
      .where('module', 'is', null),
  );
  const shared = { module, title, body, link, createdAt: tx.now.toISOString(), readAt: null };
  const rows = listening.map(({ id }) => ({ ...shared, id: newId(), employeeId: id, subjectId }));
  await insertAll(tx.db, 'notifications', rows);

  for (const { id, employeeId } of rows) {
    tx.publish(toPeople([employeeId]), 'notification.new', { ...shared, id });
  }
}

async function applyToInboxes(tx, change) {
  const changed = await change.returning('employeeId').execute();
  if (changed.length === 0) return;
  tx.publish(toPeople(changed.map((row) => row.employeeId)), 'notification.changed', {});
}

/**
 * Removes the alerts about something that no longer exists, for everyone or for some people.
 * `subject` is an id, or a query for ids.
 */
export function withdrawNotifications(tx, subject, employeeIds) {
  return applyToInboxes(
    tx,
    tx.db
      .deleteFrom('notifications')
      .where('subjectId', typeof subject === 'string' ? '=' : 'in', subject)
      .$if(Boolean(employeeIds), (query) => query.where('employeeId', 'in', employeeIds)),
  );
}

/** Changes what the alerts about a subject say, without alerting again. */
export function rewordNotifications(tx, subjectId, body) {
  return applyToInboxes(
    tx,
    tx.db.updateTable('notifications').set({ body }).where('subjectId', '=', subjectId),
  );
}

/** Marks the caller's alerts read once they have seen the subjects, given as a query for ids. */
export function settleNotifications(tx, subjects) {
  return applyToInboxes(
    tx,
    tx.db
      .updateTable('notifications')
      .set({ readAt: tx.now })
      .where('employeeId', '=', tx.actor.id)
      .where('readAt', 'is', null)
      .where('subjectId', 'in', subjects),
  );
}
