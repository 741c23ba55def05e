import { fold } from '@companion/rules/common/fold';
import { withImpliedRoles } from '@companion/rules/people/roles';
import { forAll, insertAll, upsertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { toPeople, toStaff } from '../../infra/live/audience.js';
import { announceAccessChange } from './accounts.js';
import { ensureDepartments } from './departments.js';

const STORED_AS = {
  name: ['name', 'searchText'],
  title: ['title', 'searchText'],
  department: ['departmentId', 'searchText'],
  phoneExt: ['phoneExt', 'searchText'],
  roles: [],
  approves: [],
};

// The name comes first because the directory also sorts by this column.
function searchTextOf({ name, title = '', department, phoneExt = '' }) {
  return fold([name, title, department, phoneExt].join('\n'));
}

function toEmployee(person, departmentId) {
  return {
    id: person.id,
    employeeNo: person.employeeNo,
    email: person.email.toLowerCase(),
    adminEmailEdit: person.adminEmailEdit ?? null,
    authSubject: person.authSubject || null,
    name: person.name,
    title: person.title ?? '',
    departmentId: departmentId(person.department),
    deskLocation: person.deskLocation ?? '',
    phoneExt: person.phoneExt ?? '',
    active: person.active ?? true,
    searchText: searchTextOf(person),
  };
}

function departmentsOf(tx, people) {
  const names = people.flatMap(({ department, approves = [] }) => [department, ...approves]);
  return ensureDepartments(tx, names);
}

async function insertDuties({ db }, people, departmentId) {
  const roles = people.flatMap(({ id, roles: given = [] }) =>
    withImpliedRoles(given).map((role) => ({ employeeId: id, role })),
  );
  const approvers = people.flatMap(({ id, approves = [] }) =>
    approves.map((name) => ({ employeeId: id, departmentId: departmentId(name) })),
  );
  await insertAll(db, 'employeeRoles', roles);
  await insertAll(db, 'departmentApprovers', approvers);
}

/** Adds people, given in the people file's columns, and returns their ids in order. */
export async function enrolPeople(tx, people) {
  const departmentId = await departmentsOf(tx, people);
  const enrolled = people.map((person) => ({ ...person, id: newId() }));
  const employees = enrolled.map((person) => toEmployee(person, departmentId));
  await insertAll(tx.db, 'employees', employees);
  await insertDuties(tx, enrolled, departmentId);

  tx.publish(toStaff, 'catalog.changed', { catalog: 'directory' });
  return enrolled.map(({ id }) => id);
}

// Only changed columns are written, so a desk or subject that was set meanwhile stays.
async function updateEmployees({ db }, people, departmentId) {
  const groups = new Map();
  for (const person of people) {
    const columns = new Set(person.changed.flatMap((name) => STORED_AS[name] ?? name));
    const key = [...columns].sort().join();
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(toEmployee(person, departmentId));
  }
  groups.delete('');

  for (const [key, employees] of groups) {
    await upsertAll(db, 'employees', employees, 'id', key.split(','));
  }
}

/** Updates people, each given whole with their `id` and the names of the `changed` columns. */
export async function revisePeople(tx, people) {
  if (people.length === 0) return;
  const having = (...names) =>
    people.filter(({ changed }) => names.some((name) => changed.includes(name)));
  const idsOf = (some) => some.map(({ id }) => id);
  const departmentId = await departmentsOf(tx, people);

  // Two people may swap a unique value, so each first gives up the old one.
  for (const column of ['email', 'authSubject']) {
    await forAll(idsOf(having(column)), (ids) =>
      tx.db
        .updateTable('employees')
        .set(column, (eb) => eb.ref('id'))
        .where('id', 'in', ids),
    );
  }
  await updateEmployees(tx, people, departmentId);

  const reassigned = having('roles', 'approves');
  for (const table of ['employeeRoles', 'departmentApprovers']) {
    await forAll(idsOf(reassigned), (ids) =>
      tx.db.deleteFrom(table).where('employeeId', 'in', ids),
    );
  }
  await insertDuties(tx, reassigned, departmentId);

  announceAccessChange(tx, idsOf(people));
  tx.publish(toPeople(idsOf(reassigned)), 'home.changed', {});
  tx.publish(toStaff, 'catalog.changed', { catalog: 'directory' });
}
