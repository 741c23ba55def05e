import { fold } from '@companion/rules/common/fold';
import { insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { notFound } from '../../infra/refusal.js';

export async function readDepartment({ db }, id) {
  const department = await db
    .selectFrom('departments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!department) throw notFound('Department');
  return department;
}

/** Creates the departments that are new, and returns a look-up from name to id. */
export async function ensureDepartments({ db }, names) {
  const rows = [...new Set(names)].map((name) => ({ id: newId(), name, foldedName: fold(name) }));
  await insertAll(db, 'departments', rows, (query) =>
    query.onConflict((clash) => clash.doNothing()),
  );

  const departments = await db.selectFrom('departments').select(['id', 'foldedName']).execute();
  const ids = new Map(departments.map(({ id, foldedName }) => [foldedName, id]));
  return (name) => ids.get(fold(name));
}

/** `spell(name)` is how a department is written on record, or else how it was first met. */
export async function departmentSpellings({ db }) {
  const departments = await db.selectFrom('departments').select(['name', 'foldedName']).execute();
  const names = new Map(departments.map(({ name, foldedName }) => [foldedName, name]));
  return {
    has: (name) => names.has(fold(name)),
    spell(name) {
      const key = fold(name);
      return names.get(key) ?? names.set(key, name).get(key);
    },
  };
}
