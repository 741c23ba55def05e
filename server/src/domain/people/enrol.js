import { fold } from '@companion/rules/common/fold';
import { withImpliedRoles } from '@companion/rules/people/roles';
import { insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { toStaff } from '../../infra/live/audience.js';
import { ensureDepartments } from './departments.js';

// The name comes first because the directory also sorts by this column.
function searchTextOf({ name, title = '', department, phoneExt = '' }) {
  return fold([name, title, department, phoneExt].join('\n'));
}

/** Adds people, given in the people file's columns, and returns their ids in order. */
export async function enrolPeople(tx, people) {
  const departmentId = await ensureDepartments(
    tx,
    people.flatMap(({ department, approves = [] }) => [department, ...approves]),
  );
  const enrolled = people.map((person) => ({ ...person, id: newId() }));

  const employees = enrolled.map((person) => ({
    id: person.id,
    employeeNo: person.employeeNo,
    email: person.email.toLowerCase(),
    authSubject: person.authSubject || null,
    name: person.name,
    title: person.title ?? '',
    departmentId: departmentId(person.department),
    deskLocation: person.deskLocation ?? '',
    phoneExt: person.phoneExt ?? '',
    active: person.active ?? true,
    searchText: searchTextOf(person),
  }));
  const roles = enrolled.flatMap(({ id, roles: given = [] }) =>
    withImpliedRoles(given).map((role) => ({ employeeId: id, role })),
  );
  const approvers = enrolled.flatMap(({ id, approves = [] }) =>
    approves.map((name) => ({ employeeId: id, departmentId: departmentId(name) })),
  );
  await insertAll(tx.db, 'employees', employees);
  await insertAll(tx.db, 'employeeRoles', roles);
  await insertAll(tx.db, 'departmentApprovers', approvers);

  tx.publish(toStaff, 'catalog.changed', { catalog: 'directory' });
  return enrolled.map(({ id }) => id);
}
