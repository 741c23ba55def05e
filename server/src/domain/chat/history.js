import { requireMembership } from './membership.js';
import { loadMessages, visibleMessages } from './messages.js';

export function messagesOf(context, conversationId) {
  return visibleMessages(context).where('messages.conversationId', '=', conversationId);
}

// Numbers have no gaps, so every kind of page is a plain range.
function rangeOf({ before, after, around, limit }, { firstSeq, lastSeq }) {
  if (after !== undefined) {
    const from = Math.max(after + 1, firstSeq);
    return [from, from + limit - 1];
  }
  const wanted =
    around === undefined
      ? (before ?? Infinity) - 1
      : Math.max(around - Math.floor(limit / 2), firstSeq) + limit - 1;
  const to = Math.min(wanted, lastSeq);
  return [to - limit + 1, to];
}

/** `changeCount` is read first, so the page holds at least every change up to it. */
export async function readHistory(context, conversationId, page) {
  const { firstSeq, lastSeq, changeCount } = await requireMembership(context, conversationId);
  const [from, to] = rangeOf(page, { firstSeq, lastSeq });
  const items = await loadMessages(
    messagesOf(context, conversationId)
      .where('messages.seq', '>=', from)
      .where('messages.seq', '<=', Math.min(to, lastSeq))
      .orderBy('messages.seq'),
  );
  return { items, firstSeq, lastSeq, changeCount };
}

/** The messages that were added or altered after change `since`, as they now are. */
export async function readChanges(context, conversationId, { since, only, limit }) {
  const { changeCount } = await requireMembership(context, conversationId);
  const found = await loadMessages(
    messagesOf(context, conversationId)
      .where('messages.changeNo', '>', since)
      .$if(only === 'deleted', (query) => query.where('messages.deletedAt', 'is not', null))
      .orderBy('messages.changeNo')
      .limit(limit + 1),
  );
  const items = found.slice(0, limit);
  const hasMore = found.length > limit;
  const reached = items.at(-1)?.changeNo ?? 0;
  return { items, hasMore, changeCount: hasMore ? reached : Math.max(reached, changeCount) };
}

const SHARED_KINDS = { visual: ['image', 'video'], document: ['document'], voice: ['voice'] };

export async function listSharedMedia(context, conversationId, { shelf, cursor, limit }) {
  await requireMembership(context, conversationId);
  const found = await loadMessages(
    messagesOf(context, conversationId)
      .where('messages.media', 'is not', null)
      .$if(Boolean(shelf), (query) => query.where('messages.kind', 'in', SHARED_KINDS[shelf]))
      .$if(cursor !== undefined, (query) => query.where('messages.seq', '<', cursor))
      .orderBy('messages.seq', 'desc')
      .limit(limit + 1),
  );
  const items = found.slice(0, limit);
  return { items, nextCursor: found.length > limit ? String(items.at(-1).seq) : undefined };
}
