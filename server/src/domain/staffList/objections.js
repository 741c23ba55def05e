import { PROTECTED_ROLES, ROLES, holdsAny } from '@companion/rules/people/roles';
import { quoted } from '../../infra/tables/faults.js';
import { labelOf } from '../imports/employees.js';
import { findPrivateDataHolders } from '../people/identity.js';

function protectedRoleObjection(role, { isByHand, before, after }, actor) {
  if (!isByHand) {
    return {
      message: `An import cannot give the ${role} role. Leave it out, then use “companion grant”`,
    };
  }
  if (!actor.roles.includes(role)) {
    return {
      code: 'missing_role',
      message: `Only an admin who has the ${role} role, or “companion grant” on the server, can give it`,
    };
  }
  if (before && (before.adminEmailEdit === 'changed' || before.email !== after.email)) {
    return {
      message: `With an email that an admin changed, only “companion grant” on the server can give the ${role} role`,
    };
  }
  return undefined;
}

function roleObjection(role, entry, actor) {
  const { before, after } = entry;
  if (!ROLES.includes(role))
    return { message: `${quoted(role)} is not one of ${ROLES.join(', ')}` };
  if (PROTECTED_ROLES.includes(role) && !before?.roles.includes(role)) {
    return protectedRoleObjection(role, entry, actor);
  }
  if (role === 'approver' && after.active && after.approves.length === 0) {
    return { message: 'An approver needs a department in the approves column' };
  }
  return undefined;
}

function deviceObjection({ before, after }) {
  if (after.roles.includes('employee')) return undefined;
  // Their chats and bookings would live on under an account that is in no directory.
  if (before?.roles.includes('employee')) {
    return {
      message:
        'A person cannot become a shared device. Give them “employee, guard”, or add the device under a number of its own',
    };
  }
  if (after.approves.length > 0) {
    return { column: 'approves', message: 'A shared device cannot be an approver' };
  }
  return undefined;
}

function checkRoles({ actor }, listed) {
  return listed.flatMap((entry) =>
    [...entry.listedRoles.map((role) => roleObjection(role, entry, actor)), deviceObjection(entry)]
      .filter(Boolean)
      .map((objection) => ({ row: entry.row, column: 'roles', ...objection })),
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
    return {
      row,
      column,
      code: 'taken',
      message: `${quoted(value)} already belongs to ${labelOf(owner)}`,
    };
  });
}

// Either change would let an admin sign in as that person.
async function checkIdentities(context, listed) {
  const rebound = listed.filter(
    ({ before, after }) => after.authSubject !== (before?.authSubject ?? null),
  );
  const readdressed = listed.filter(({ before, after }) => before && before.email !== after.email);
  const ids = readdressed.map(({ employeeId }) => employeeId);
  const guarded = await findPrivateDataHolders(context, ids);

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
  const place = row && { row, column: after.active ? 'roles' : 'active' };
  return [{ ...place, code: 'last_admin', message }];
}

export async function findObjections(context, { staff, listed, missing }) {
  return [
    ...checkRoles(context, listed),
    ...checkTaken('email', listed, staff),
    ...(context.actor
      ? await checkIdentities(context, listed)
      : checkTaken('authSubject', listed, staff)),
    ...checkAdmins([...listed, ...missing], staff),
  ];
}
