import { DAY, after } from '@companion/rules/common/durations';
import { newestFirst } from '../../infra/db/paging.js';
import { toPeople } from '../../infra/live/audience.js';

const KEPT_FOR = 90 * DAY;

function own({ db, actor }) {
  return db.selectFrom('notifications').where('employeeId', '=', actor.id);
}

export function listNotifications(context, page) {
  return newestFirst(own(context).selectAll(), 'id', page);
}

export async function countUnreadNotifications(context) {
  const { count } = await own(context)
    .select((eb) => eb.fn.countAll().as('count'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

/** Marks the given notifications read, or all of them. */
export function markNotificationsRead(context, ids) {
  return context.transact(async (tx) => {
    await tx.db
      .updateTable('notifications')
      .set({ readAt: tx.now })
      .where('employeeId', '=', tx.actor.id)
      .where('readAt', 'is', null)
      .$if(Boolean(ids), (query) => query.where('id', 'in', ids))
      .execute();
    tx.publish(toPeople([tx.actor.id]), 'notification.changed', {});
  });
}

export async function forgetOldNotifications({ db, now }) {
  await db.deleteFrom('notifications').where('createdAt', '<', after(now, -KEPT_FOR)).execute();
}
