import { auditAll } from '../audit/entries.js';
import { endAllSessions } from '../auth/sessions.js';
import { deactivateAll } from '../leavers/deactivate.js';
import { enrolPeople, revisePeople } from '../people/enrol.js';
import { noteEmailChanges, noteSubjectChanges } from '../people/identity.js';

// Admins read the log to learn who could have become whom, and who was given what.
const AUDITED = ['name', 'email', 'authSubject', 'roles', 'approves', 'active'];
const AUDITED_WITH_VALUES = ['name', 'email', 'roles', 'approves'];

function revisionEntry({ id, changed, before, after }) {
  const values = changed
    .filter((name) => AUDITED_WITH_VALUES.includes(name))
    .map((name) => [name, { from: before[name], to: after[name] }]);
  return {
    action: changed.includes('active') ? 'employee.reactivated' : 'employee.revised',
    subjectId: id,
    details: { changed, values: Object.fromEntries(values) },
  };
}

async function revise(tx, revised) {
  const changing = (name) => revised.filter(({ changed }) => changed.includes(name));
  const idsOf = (some) => some.map(({ id }) => id);

  await revisePeople(
    tx,
    revised.map(({ before, after, changed }) => ({ ...before, ...after, changed })),
  );
  await noteSubjectChanges(tx, idsOf(changing('authSubject')));
  await endAllSessions(tx, [
    ...idsOf(changing('authSubject').filter(({ before }) => before.authSubject)),
    ...(await noteEmailChanges(tx, idsOf(changing('email')))),
  ]);
  await auditAll(
    tx,
    revised
      .filter(({ isByHand, changed }) => isByHand || changed.some((name) => AUDITED.includes(name)))
      .map(revisionEntry),
  );
}

async function enrol(tx, added) {
  if (added.length === 0) return;
  const adminEmailEdit = tx.actor ? 'added' : null;
  const ids = await enrolPeople(
    tx,
    added.map(({ employeeNo, after }) => ({ employeeNo, adminEmailEdit, ...after })),
  );
  await auditAll(
    tx,
    added.flatMap(({ isByHand, after: { email, roles } }, index) =>
      isByHand || roles.some((role) => role !== 'employee')
        ? { action: 'employee.added', subjectId: ids[index], details: { email, roles } }
        : [],
    ),
  );
}

export async function applyPeople(tx, changes) {
  const withAction = (wanted) => changes.filter(({ action }) => action === wanted);
  const revised = changes
    .filter(({ before }) => before)
    .map((change) => ({
      ...change,
      id: change.employeeId,
      // Leaving is more than these two columns, and comes last.
      changed: change.changed.filter(
        (name) => change.action !== 'deactivated' || !['active', 'approves'].includes(name),
      ),
    }))
    .filter(({ changed }) => changed.length > 0);

  await revise(tx, revised);
  await enrol(tx, withAction('added'));
  await deactivateAll(
    tx,
    withAction('deactivated').map(({ employeeId }) => employeeId),
  );
}
