import { DAY, after } from '@companion/rules/common/durations';
import { newestFirst } from '../../infra/db/paging.js';
import { notFound } from '../../infra/refusal.js';
import { tellOfOwnProgress } from './events.js';

// A newcomer is not greeted with every announcement ever made.
const COUNTS_AS_NEW_FOR = 30 * DAY;

function withOwnRead({ db, actor }) {
  return db
    .selectFrom('announcements')
    .leftJoin('announcementReads as own', (join) =>
      join.onRef('own.announcementId', '=', 'announcements.id').on('own.employeeId', '=', actor.id),
    );
}

function announcements(context) {
  return withOwnRead(context)
    .innerJoin('employees', 'employees.id', 'authorId')
    .select(['announcements.id', 'announcements.title', 'imageKey', 'publishedAt', 'editedAt'])
    .select(['authorId', 'employees.name as authorName', 'readAt'])
    .select((eb) => eb.fn('substr', ['body', eb.lit(1), eb.lit(200)]).as('excerpt'));
}

export function listAnnouncements(context, page) {
  return newestFirst(announcements(context), 'announcements.id', page);
}

export function listAnnouncementReach(context, page) {
  const counted = announcements(context).select((eb) =>
    eb
      .selectFrom('announcementReads')
      .select(eb.fn.countAll().as('count'))
      .whereRef('announcementId', '=', 'announcements.id')
      .as('readCount'),
  );
  return newestFirst(counted, 'announcements.id', page);
}

export async function readAnnouncement(context, id) {
  const announcement = await announcements(context)
    .select('body')
    .where('announcements.id', '=', id)
    .executeTakeFirst();
  if (!announcement) throw notFound('Announcement');
  return announcement;
}

export async function countUnreadAnnouncements(context) {
  const { count } = await withOwnRead(context)
    .select((eb) => eb.fn.countAll().as('count'))
    .where('publishedAt', '>', after(context.now, -COUNTS_AS_NEW_FOR))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export function markAnnouncementRead(context, id) {
  return context.transact(async (tx) => {
    const exists = await tx.db
      .selectFrom('announcements')
      .select('id')
      .where('id', '=', id)
      .forShare()
      .executeTakeFirst();
    if (!exists) throw notFound('Announcement');
    await tx.db
      .insertInto('announcementReads')
      .values({ announcementId: id, employeeId: tx.actor.id, readAt: tx.now })
      .onConflict((clash) => clash.doNothing())
      .execute();
    await tellOfOwnProgress(tx, id);
  });
}
