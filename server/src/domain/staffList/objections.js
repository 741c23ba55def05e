import { PROTECTED_ROLES, ROLES, holdsAny } from '@companion/rules/people/roles';
import { quoted } from '../../infra/tables/faults.js';
import { labelOf } from '../imports/employees.js';

function roleObjection(role, { before, after }) {
  if (!ROLES.includes(role)) return `${quoted(role)} is not one of ${ROLES.join(', ')}`;
  if (PROTECTED_ROLES.includes(role) && !before?.roles.includes(role)) {
    return `An import cannot give the ${role} role. Leave it out, then use “companion grant”`;
  }
  if (role === 'approver' && after.active && after.approves.length === 0) {
    return 'An approver needs a department in the approves column';
  }
  return undefined;
}

function checkRoles(listed) {
  return listed.flatMap((entry) =>
    entry.listedRoles
      .map((role) => ({ row: entry.row, column: 'roles', message: roleObjection(role, entry) }))
      .filter(({ message }) => message),
  );
}

/** Two people in the file may swap a value; taking it from someone who keeps it is refused. */
function checkTaken(column, listed, staff) {
  const inFile = new Set(listed.map(({ employeeId }) => employeeId));
  const keepers = [
    ...staff.filter(({ id }) => !inFile.has(id)),
    ...listed
      .filter(({ before, after }) => before?.[column] === after[column])
      .map(({ before }) => before),
  ];
  const owners = new Map(keepers.map((person) => [person[column], person]));
  return listed.flatMap(({ row, employeeId, after: { [column]: value } }) => {
    const owner = value && owners.get(value);
    if (!owner || owner.id === employeeId) return [];
    return { row, column, message: `${quoted(value)} already belongs to ${labelOf(owner)}` };
  });
}

// Either change would let an admin sign in as that person.
async function checkIdentities(context, listed) {
  const rebound = listed.filter(
    ({ before, after }) => after.authSubject !== (before?.authSubject ?? null),
  );
  const readdressed = listed.filter(({ before, after }) => before && before.email !== after.email);
  const ids = readdressed.map(({ employeeId }) => employeeId);
  const guarded = new Set();
  for (const withPrivateData of context.services.hooks('withPrivateData')) {
    for (const id of await withPrivateData(context, ids)) guarded.add(id);
  }

  const byCommand =
    (column, what) =>
    ({ row }) => ({
      row,
      column,
      message: `Only “companion import people”, run on the server, can ${what}`,
    });
  return [
    ...rebound.map(byCommand('authSubject', 'set a subject')),
    ...readdressed
      .filter(({ before }) => guarded.has(before.id) || holdsAny(before, PROTECTED_ROLES))
      .map(byCommand('email', 'change this person’s email')),
  ];
}

function checkAdmins(entries, staff) {
  const isAdmin = (person) => person?.active && person.roles.includes('admin');
  const losing = entries.filter(({ before, after }) => isAdmin(before) && !isAdmin(after));
  const isGained = entries.some(({ after }) => isAdmin(after));
  if (isGained || losing.length === 0 || losing.length < staff.filter(isAdmin).length) return [];

  const { row, label, after } = losing.at(-1);
  const message = `The last admin, ${label}, cannot be removed`;
  return [row ? { row, column: after.active ? 'roles' : 'active', message } : { message }];
}

export async function findObjections(context, { staff, listed, missing }) {
  return [
    ...checkRoles(listed),
    ...checkTaken('email', listed, staff),
    ...(context.actor
      ? await checkIdentities(context, listed)
      : checkTaken('authSubject', listed, staff)),
    ...checkAdmins([...listed, ...missing], staff),
  ];
}
