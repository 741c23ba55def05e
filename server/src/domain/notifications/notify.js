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

/** Removes the alerts about something that no longer exists, for everyone or for some people. */
export async function withdrawNotifications(tx, subjectId, employeeIds) {
  const removed = await tx.db
    .deleteFrom('notifications')
    .where('subjectId', '=', subjectId)
    .$if(Boolean(employeeIds), (query) => query.where('employeeId', 'in', employeeIds))
    .returning('employeeId')
    .execute();
  if (removed.length === 0) return;
  tx.publish(toPeople(removed.map((row) => row.employeeId)), 'notification.changed', {});
}
