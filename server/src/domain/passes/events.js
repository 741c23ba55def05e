import { statusAt } from '@companion/rules/passes/status';
import { toPeople, toRoles } from '../../infra/live/audience.js';
import { notify } from '../notifications/notify.js';

/** Who may decide a gate pass: its department's approvers, but never its own holder. */
export async function approversOf({ db }, { departmentId, employeeId }) {
  const rows = await db
    .selectFrom('departmentApprovers')
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select('employeeId')
    .where('departmentApprovers.departmentId', '=', departmentId)
    .where('employeeId', '!=', employeeId)
    .where('active', '=', true)
    .execute();
  return rows.map((row) => row.employeeId);
}

/** Tells those who may see a pass that it changed. The event holds no code, reason or name. */
export async function announcePass(tx, kind, pass) {
  const event = { id: pass.id, kind, status: statusAt(pass, tx.now) };
  if (kind === 'guest') {
    tx.publish({ ...toPeople([pass.hostId]), ...toRoles('admin') }, 'pass.status', event);
    return;
  }
  const audience = toPeople([pass.employeeId, ...(await approversOf(tx, pass))]);
  tx.publish(audience, 'pass.status', event);
  tx.publish(audience, 'home.changed', {});
}

/** Alerts the holder of a gate pass, or the host of a guest pass. */
export function alertOwner(tx, kind, pass, words) {
  const link = `/${kind}-passes/${pass.id}`;
  return notify(tx, [pass.employeeId ?? pass.hostId], { module: 'passes', link, ...words });
}
