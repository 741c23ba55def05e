import { PROTECTED_ROLES, ROLES } from '@companion/rules/people/roles';
import { toPeople } from '../../infra/live/audience.js';
import { Refusal, conflict } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { isEmailInDoubt } from './identity.js';

export const ACCESS_CHANGED = 'access.changed';

/** Makes every server look these people up again, and close the sockets of dead tokens. */
export function announceAccessChange(tx, employeeIds) {
  tx.signal(ACCESS_CHANGED, employeeIds);
  tx.publish(toPeople(employeeIds), 'me.changed', {});
}

/** An active employee as commands see their caller, or undefined. */
export async function findActor({ db }, employeeId) {
  const rows = await db
    .selectFrom('employees')
    .innerJoin('employeeRoles', 'employeeRoles.employeeId', 'id')
    .leftJoin('departmentApprovers as approvers', 'approvers.employeeId', 'id')
    .select(['id', 'name', 'avatarKey', 'employees.departmentId'])
    .select(['role', 'approvers.departmentId as approves'])
    .where('id', '=', employeeId)
    .where('active', '=', true)
    .execute();
  if (rows.length === 0) return undefined;

  const [{ id, name, avatarKey, departmentId, approves }] = rows;
  const held = [...rows.map((row) => row.role), approves && 'approver'];
  const roles = ROLES.filter((role) => held.includes(role));
  return { id, name, avatarKey, departmentId, roles };
}

export async function requireByEmail({ db }, email) {
  const employee = await db
    .selectFrom('employees')
    .select(['id', 'name'])
    .where('email', '=', email.trim().toLowerCase())
    .where('active', '=', true)
    .executeTakeFirst();
  if (employee) return employee;
  throw new Refusal(404, 'not_found', `No active employee has the email ${email}`);
}

export async function holdersOf({ db }, role) {
  const rows = await db
    .selectFrom('employeeRoles')
    .innerJoin('employees', 'id', 'employeeId')
    .select('id')
    .where('role', '=', role)
    .where('active', '=', true)
    .execute();
  return rows.map(({ id }) => id);
}

async function refuseDoubtfulEmail({ db }, employeeId) {
  const employee = await db
    .selectFrom('employees')
    .selectAll()
    .where('id', '=', employeeId)
    .executeTakeFirstOrThrow();
  if (!isEmailInDoubt(employee)) return;
  throw conflict(
    'email_unconfirmed',
    `An admin moved ${employee.email} to employee ${employee.employeeNo}. They must first sign in with it.`,
  );
}

export function grantRole(context, employeeId, role) {
  return context.transact(async (tx) => {
    await tx.lock('admins');
    if (PROTECTED_ROLES.includes(role)) await refuseDoubtfulEmail(tx, employeeId);
    const roles = role === 'guard' ? [role] : [...new Set([role, 'employee'])];
    await tx.db
      .insertInto('employeeRoles')
      .values(roles.map((name) => ({ employeeId, role: name })))
      .onConflict((clash) => clash.doNothing())
      .execute();
    await audit(tx, 'role.granted', employeeId, { role });
    announceAccessChange(tx, [employeeId]);
  });
}
