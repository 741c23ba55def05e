/** Who hears an event. Audiences combine by spreading; a socket hears each event once. */
export function toPeople(employeeIds) {
  return { employeeIds };
}

export function toRoles(...roles) {
  return { roles };
}

/** Everyone but shared devices. */
export const toStaff = toRoles('employee');

export const toEveryone = toRoles('employee', 'guard');
