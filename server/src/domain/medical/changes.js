import { toPeople, toRoles } from '../../infra/live/audience.js';

export function announceClaim(tx, { id, employeeId, status }) {
  tx.publish({ ...toPeople([employeeId]), ...toRoles('benefits') }, 'claim.changed', {
    id,
    status,
  });
  tx.publish(toRoles('benefits'), 'home.changed', {});
}
