import { auditAll } from '../audit/entries.js';
import { endAllSessions } from '../auth/sessions.js';
import { deactivate } from '../leavers/deactivate.js';
import { enrolPeople, revisePeople } from '../people/enrol.js';

// Admins read the log to learn who could have become whom, and who was given what.
const AUDITED = ['email', 'authSubject', 'roles', 'approves', 'active'];

function toAuditEntry(action, subjectId, { changed, after }) {
  return { action, subjectId, details: { changed, roles: after.roles } };
}

export async function applyPeople(tx, changes) {
  const added = changes.filter(({ action }) => action === 'added');
  const leavers = changes.filter(({ action }) => action === 'deactivated');
  const revised = changes
    .filter(({ before }) => before)
    .map((change) => ({
      ...change,
      id: change.employeeId,
      // Leaving is more than this flag, and comes last, when any new admin is in place.
      changed: change.changed.filter((name) => name !== 'active' || change.after.active),
    }))
    .filter(({ changed }) => changed.length > 0);

  await revisePeople(
    tx,
    revised.map(({ before, after, changed }) => ({ ...before, ...after, changed })),
  );
  const ids = await enrolPeople(
    tx,
    added.map(({ employeeNo, after }) => ({ employeeNo, ...after })),
  );
  for (const { id, before, changed } of revised) {
    if (before.authSubject && changed.includes('authSubject')) await endAllSessions(tx, id);
  }
  for (const { employeeId } of leavers) await deactivate(tx, employeeId);

  await auditAll(tx, [
    ...revised
      .filter(({ changed }) => changed.some((name) => AUDITED.includes(name)))
      .map((change) => toAuditEntry('employee.revised', change.id, change)),
    ...added
      .map(({ after }, index) => toAuditEntry('employee.added', ids[index], { after }))
      .filter(({ details }) => details.roles.some((role) => role !== 'employee')),
  ]);
}
