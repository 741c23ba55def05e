import { foldedWords } from '@companion/rules/common/fold';
import { ROLES } from '@companion/rules/people/roles';
import { notFound } from '../../infra/refusal.js';
import { avatarUrlOf, pageByName } from '../people/directory.js';

function listsByEmployee(rows) {
  const lists = new Map();
  for (const { employeeId, value } of rows) {
    lists.set(employeeId, [...(lists.get(employeeId) ?? []), value]);
  }
  return (employeeId) => lists.get(employeeId) ?? [];
}

function records(db) {
  return db
    .selectFrom('employees')
    .innerJoin('departments', 'departments.id', 'departmentId')
    .select(['employees.id', 'employeeNo', 'employees.name', 'departments.name as department'])
    .select(['email', 'title', 'deskLocation', 'phoneExt', 'authSubject', 'active'])
    .select(['adminEmailEdit', 'avatarKey']);
}

/** Adds `roles` and `approves`. Without `ids`, everyone's are read. */
async function withDuties(db, employees, ids) {
  const read = async (query) =>
    listsByEmployee(await (ids ? query.where('employeeId', 'in', ids) : query).execute());
  const rolesOf = await read(
    db.selectFrom('employeeRoles').select(['employeeId', 'role as value']),
  );
  const approvedBy = await read(
    db
      .selectFrom('departmentApprovers')
      .innerJoin('departments', 'id', 'departmentId')
      .select(['employeeId', 'name as value']),
  );
  return employees.map((employee) => ({
    ...employee,
    avatarUrl: avatarUrlOf(employee),
    roles: ROLES.filter((role) => rolesOf(employee.id).includes(role)),
    approves: approvedBy(employee.id).sort(),
  }));
}

/** Everyone on record, leavers included, in the people file's columns. */
export async function readStaffList({ db }) {
  return withDuties(db, await records(db).orderBy('employeeNo').execute());
}

export async function readPerson({ db }, id) {
  const found = await records(db).where('employees.id', '=', id).execute();
  if (found.length === 0) throw notFound('Employee');
  return (await withDuties(db, found, [id]))[0];
}

function holdsRole(eb, comparison) {
  return eb.exists(
    eb
      .selectFrom('employeeRoles')
      .select('role')
      .whereRef('employeeId', '=', 'employees.id')
      .where('role', comparison, 'employee'),
  );
}

const VIEWS = {
  all: (eb) => eb.and([]),
  roles: (eb) => eb.and([eb('active', '=', true), holdsRole(eb, '='), holdsRole(eb, '!=')]),
  devices: (eb) => eb.not(holdsRole(eb, '=')),
  leavers: (eb) => eb('active', '=', false),
};

/** The directory's search, widened to leavers, devices, emails and employee numbers. */
export async function searchStaffList({ db }, { q = '', view, ...page }) {
  const matches = (eb) => {
    const holds = (column, text) => eb(eb.fn('strpos', [column, eb.val(text)]), '>', 0);
    return eb.or([
      eb.and(foldedWords(q).map((word) => holds('searchText', word))),
      holds('email', q.trim().toLowerCase()),
      eb(eb.fn('lower', ['employeeNo']), '=', eb.fn('lower', [eb.val(q.trim())])),
    ]);
  };
  const found = records(db).where(VIEWS[view]).where(matches);
  const { items, nextCursor } = await pageByName(db, found, page);
  const ids = items.map(({ id }) => id);
  return { items: ids.length > 0 ? await withDuties(db, items, ids) : [], nextCursor };
}
