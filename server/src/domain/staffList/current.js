import { ROLES } from '@companion/rules/people/roles';

function listsByEmployee(rows) {
  const lists = new Map();
  for (const { employeeId, value } of rows) {
    lists.set(employeeId, [...(lists.get(employeeId) ?? []), value]);
  }
  return (employeeId) => lists.get(employeeId) ?? [];
}

/** Everyone on record, leavers included, in the people file's columns. */
export async function readStaffList({ db }) {
  const employees = await db
    .selectFrom('employees')
    .innerJoin('departments', 'departments.id', 'departmentId')
    .select([
      'employees.id',
      'employeeNo',
      'employees.name',
      'email',
      'departments.name as department',
    ])
    .select(['title', 'deskLocation', 'phoneExt', 'authSubject', 'active'])
    .orderBy('employeeNo')
    .execute();
  const rolesOf = listsByEmployee(
    await db.selectFrom('employeeRoles').select(['employeeId', 'role as value']).execute(),
  );
  const approvedBy = listsByEmployee(
    await db
      .selectFrom('departmentApprovers')
      .innerJoin('departments', 'id', 'departmentId')
      .select(['employeeId', 'name as value'])
      .execute(),
  );

  return employees.map((employee) => ({
    ...employee,
    roles: ROLES.filter((role) => rolesOf(employee.id).includes(role)),
    approves: approvedBy(employee.id).sort(),
  }));
}
