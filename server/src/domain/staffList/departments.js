import { fold } from '@companion/rules/common/fold';
import { newId } from '../../infra/ids.js';
import { toStaff } from '../../infra/live/audience.js';
import { conflict } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { readDepartment } from '../people/departments.js';
import { findEntries } from '../people/directory.js';
import { revisePeople } from '../people/enrol.js';
import { readStaffList } from './current.js';
import { peopleImport } from './peopleImport.js';

export async function listDepartments(context) {
  const { db } = context;
  const departments = await db.selectFrom('departments').selectAll().execute();
  const approvers = await db.selectFrom('departmentApprovers').selectAll().execute();
  const counts = await db
    .selectFrom('employees')
    .innerJoin('employeeRoles', 'employeeId', 'id')
    .select((eb) => ['departmentId', eb.fn.countAll().as('count')])
    .where((eb) => eb.and({ active: true, role: 'employee' }))
    .groupBy('departmentId')
    .execute();
  const headcounts = new Map(counts.map(({ departmentId, count }) => [departmentId, count]));
  const people = await findEntries(
    context,
    approvers.map(({ employeeId }) => employeeId),
  );

  const items = departments.map(({ id, name }) => {
    const approverIds = approvers.flatMap((row) => (row.departmentId === id ? row.employeeId : []));
    return {
      id,
      name,
      headcount: headcounts.get(id) ?? 0,
      approverIds,
      approvers: approverIds.flatMap((employeeId) => people.get(employeeId) ?? []),
    };
  });
  return { items: items.sort((a, b) => a.name.localeCompare(b.name)) };
}

async function claimName(tx, id, name) {
  await peopleImport.lock(tx);
  const row = { id, name, foldedName: fold(name) };
  const owner = await tx.db
    .selectFrom('departments')
    .select('name')
    .where('foldedName', '=', row.foldedName)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (owner) throw conflict('taken', `${owner.name} is already on the list`, { field: 'name' });
  tx.publish(toStaff, 'catalog.changed', { catalog: 'directory' });
  return row;
}

export function addDepartment(context, { name }) {
  return context.transact(async (tx) => {
    const row = await claimName(tx, newId(), name);
    await tx.db.insertInto('departments').values(row).execute();
    await audit(tx, 'department.added', row.id, { name });
    return row;
  });
}

export function renameDepartment(context, id, { name }) {
  return context.transact(async (tx) => {
    const row = await claimName(tx, id, name);
    const earlier = await readDepartment(tx, id);
    await tx.db.updateTable('departments').set(row).where('id', '=', id).execute();
    // The directory finds people by their department's name.
    const members = (await readStaffList(tx)).filter(({ department }) => department === name);
    await revisePeople(
      tx,
      members.map((member) => ({ ...member, changed: ['department'] })),
    );
    await audit(tx, 'department.renamed', id, { name, earlier: earlier.name });
    return row;
  });
}
