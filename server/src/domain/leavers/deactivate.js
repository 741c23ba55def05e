import { toStaff } from '../../infra/live/audience.js';
import { conflict, notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { announceAccessChange, holdersOf } from '../people/accounts.js';

/** Shuts someone out and, in the same transaction, lets every area release what they held. */
export function deactivate(context, employeeId) {
  return context.transact(async (tx) => {
    await tx.lock('admins');
    const employee = await tx.db
      .selectFrom('employees')
      .select('active')
      .where('id', '=', employeeId)
      .executeTakeFirst();
    if (!employee) throw notFound('Employee');
    if (!employee.active) return;

    const admins = await holdersOf(tx, 'admin');
    if (admins.length === 1 && admins[0] === employeeId) {
      throw conflict('last_admin', 'The last admin cannot be removed');
    }

    await tx.db
      .updateTable('employees')
      .set({ active: false })
      .where('id', '=', employeeId)
      .execute();
    await tx.db.deleteFrom('departmentApprovers').where('employeeId', '=', employeeId).execute();
    announceAccessChange(tx, [employeeId]);
    for (const releaseLeaver of tx.services.hooks('releaseLeaver')) {
      await releaseLeaver(tx, employeeId);
    }
    await audit(tx, 'employee.deactivated', employeeId);
    tx.publish(toStaff, 'catalog.changed', { catalog: 'directory' });
  });
}
