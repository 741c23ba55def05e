import { SECOND } from '@companion/rules/common/durations';
import { chunksOf } from '../../infra/db/bulk.js';
import { catchUpIndex } from './indexing.js';
import { ownConversations } from './membership.js';
import { visibleMessages } from './messages.js';

export { leaveEveryChat as releaseLeaver } from './groups.js';

function anyAmong(reachable, idColumn) {
  return async (context, ids) => {
    for (const chunk of chunksOf(ids)) {
      const found = reachable(context).select(idColumn).where(idColumn, 'in', chunk).limit(1);
      if (await found.executeTakeFirst()) return true;
    }
    return false;
  };
}

export const mediaReaders = [
  { holder: 'message', canRead: anyAmong(visibleMessages, 'messages.id') },
  { holder: 'conversation', canRead: anyAmong(ownConversations, 'conversations.id') },
];

export const jobs = [
  {
    // A search catches up by itself; this only keeps that wait short.
    name: 'chat.indexForSearch',
    everyMs: 10 * SECOND,
    run: (context) => catchUpIndex(context, context.db.selectFrom('conversations')),
  },
];
