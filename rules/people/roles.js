export const ROLES = [
  'employee',
  'approver',
  'guard',
  'pantry',
  'salon',
  'finance',
  'benefits',
  'admin',
];

/** `approver` follows from a department's list of approvers, so nobody is given it. */
export const GRANTABLE_ROLES = ROLES.filter((role) => role !== 'approver');

/** These read pay or health, so an import never gives or takes them. */
export const PROTECTED_ROLES = ['finance', 'benefits'];

export function holdsAny(person, roles) {
  return roles.some((role) => person.roles.includes(role));
}

/** An account with only `guard` is a shared device; every other account is also an employee. */
export function withImpliedRoles(roles) {
  const isDevice = roles.length > 0 && roles.every((role) => role === 'guard');
  return ROLES.filter((role) => roles.includes(role) || (role === 'employee' && !isDevice));
}
