import { matcherFor } from '@companion/rules/common/fold';
import { newestFirst } from '../../infra/db/paging.js';
import { hasTermsStartingWith } from '../../infra/db/searchIndex.js';
import { catchUpIndex } from './indexing.js';
import { ownConversations } from './membership.js';
import { loadMessages, visibleMessages } from './messages.js';
import { prefixesOf, searchableTextOf } from './terms.js';

const MOST_ROUNDS = 10;

/** Newest first. The index only suggests: each hit is checked against its live row and membership. */
export async function searchMessages(context, { q, conversationId, cursor, limit }) {
  const prefixes = prefixesOf(q);
  if (prefixes.length === 0) return { items: [] };

  const own = ownConversations(context).$if(Boolean(conversationId), (query) =>
    query.where('me.conversationId', '=', conversationId),
  );
  await catchUpIndex(context, own);
  const suggestions = context.db
    .selectFrom('messageTerms')
    .select('messageId as id')
    .where(hasTermsStartingWith(context.services.database, prefixes))
    .where('conversationId', 'in', own.select('me.conversationId'));

  const matches = matcherFor(q);
  const items = [];
  let nextCursor = cursor;
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    const page = await newestFirst(suggestions, 'messageId', { cursor: nextCursor, limit });
    const ids = page.items.map(({ id }) => id);
    nextCursor = page.nextCursor;
    if (ids.length === 0) break;

    const found = await loadMessages(
      visibleMessages(context).where('messages.id', 'in', ids).orderBy('messages.id', 'desc'),
    );
    items.push(...found.filter((message) => matches(searchableTextOf(message))));
    if (!nextCursor || items.length >= limit) break;
  }
  if (items.length <= limit) return { items, nextCursor };
  return { items: items.slice(0, limit), nextCursor: items[limit - 1].id };
}
