import { listMutedModules } from '../notifications/preferences.js';
import { readFlags } from '../office/flags.js';
import { readOffice } from '../office/office.js';
import { avatarUrlOf } from '../people/directory.js';

/** All that the app needs to start. */
export async function readMe(context) {
  const { db, actor, now } = context;
  const [employee, flags, office, mutedModules] = await Promise.all([
    db
      .selectFrom('employees')
      .innerJoin('departments', 'departments.id', 'departmentId')
      .selectAll('employees')
      .select('departments.name as department')
      .where('employees.id', '=', actor.id)
      .executeTakeFirstOrThrow(),
    readFlags(context),
    readOffice(context),
    listMutedModules(context),
  ]);
  return {
    ...employee,
    avatarUrl: avatarUrlOf(employee),
    roles: actor.roles,
    flags,
    office,
    mutedModules,
    serverTime: now.toISOString(),
  };
}
