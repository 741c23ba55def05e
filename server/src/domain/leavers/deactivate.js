import { forAll } from '../../infra/db/bulk.js';
import { toStaff } from '../../infra/live/audience.js';
import { auditAll } from '../audit/entries.js';
import { endAllSessions } from '../auth/sessions.js';

/**
 * Shuts people out and, in the same transaction, lets every area release what they held.
 * Whether they may leave is for the staff list's rules to say.
 */
export async function deactivateAll(tx, employeeIds) {
  if (employeeIds.length === 0) return;
  // One at a time, so that a group is never handed to someone who is out but still listed in it.
  for (const id of employeeIds) {
    await tx.db.updateTable('employees').set({ active: false }).where('id', '=', id).execute();
    for (const releaseLeaver of tx.services.hooks('releaseLeaver')) await releaseLeaver(tx, id);
  }
  await forAll(employeeIds, (ids) =>
    tx.db.deleteFrom('departmentApprovers').where('employeeId', 'in', ids),
  );
  await endAllSessions(tx, employeeIds);
  await auditAll(
    tx,
    employeeIds.map((subjectId) => ({ action: 'employee.deactivated', subjectId })),
  );
  tx.publish(toStaff, 'catalog.changed', { catalog: 'directory' });
}
