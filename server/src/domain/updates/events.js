import { toPeople, toRoles, toStaff } from '../../infra/live/audience.js';
import { holdersOf } from '../people/accounts.js';
import { notify, settleNotifications } from '../notifications/notify.js';

export async function tellOfPublication(tx, type, id, { exceptIds = [], ...alert }) {
  tx.publish(toStaff, type, { id });
  const spared = new Set([tx.actor?.id, ...exceptIds]);
  const readers = (await holdersOf(tx, 'employee')).filter((reader) => !spared.has(reader));
  await notify(tx, readers, { module: 'updates', subjectId: id, ...alert });
}

export function tellOfCorrection(tx) {
  tx.publish(toStaff, 'catalog.changed', { catalog: 'updates' });
  tx.publish(toStaff, 'home.changed', {});
}

/** After someone has read or answered: their own lists and alert, and the admins' counts. */
export async function tellOfOwnProgress(tx, subjectId) {
  await settleNotifications(tx, [subjectId]);
  tx.publish(toPeople([tx.actor.id]), 'catalog.changed', { catalog: 'updates' });
  tx.publish(toPeople([tx.actor.id]), 'home.changed', {});
  tx.publish(toRoles('admin'), 'catalog.changed', { catalog: 'updateResults' });
}
