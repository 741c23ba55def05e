import { createContext } from '../../infra/context.js';
import { insertAll } from '../../infra/db/bulk.js';
import { searchableTextOf, termsOf } from './terms.js';

const MESSAGES_A_STEP = 500;
const CONVERSATIONS_A_STEP = 100;

export function dropTerms({ db }, messageIds) {
  return db.deleteFrom('messageTerms').where('messageId', 'in', messageIds).execute();
}

function findBehind(conversations) {
  return conversations
    .leftJoin('searchProgress', 'searchProgress.conversationId', 'conversations.id')
    .select(['conversations.id', 'changeCount', 'searchProgress.changeNo as reached'])
    .where((eb) => eb('changeCount', '>', eb.fn.coalesce('searchProgress.changeNo', eb.lit(0))))
    .execute();
}

// Takes the next stretch of changes off the front of `behind`.
function takeSpans(behind) {
  const spans = [];
  let room = MESSAGES_A_STEP;
  while (behind.length > 0 && room > 0 && spans.length < CONVERSATIONS_A_STEP) {
    const next = behind.at(-1);
    const from = next.reached ?? 0;
    next.reached = Math.min(next.changeCount, from + room);
    room -= next.reached - from;
    spans.push({ conversationId: next.id, from, to: next.reached });
    if (next.reached === next.changeCount) behind.pop();
  }
  return spans;
}

async function indexSpans(tx, spans) {
  await tx.lock('searchIndex');
  const isIn = (eb, { conversationId, from, to }) =>
    eb('conversationId', '=', conversationId).and(eb.between('changeNo', from + 1, to));
  const messages = await tx.db
    .selectFrom('messages')
    .select(['id', 'conversationId', 'kind', 'text', 'media'])
    .where((eb) => eb.or(spans.map((span) => isIn(eb, span))))
    .execute();

  const rows = messages.map(({ id: messageId, conversationId, ...content }) => {
    return { messageId, conversationId, terms: termsOf(searchableTextOf(content)).join(' ') };
  });
  const ids = messages.map(({ id }) => id);
  if (ids.length > 0) await dropTerms(tx, ids);
  const findable = rows.filter(({ terms }) => terms);
  await insertAll(tx.db, 'messageTerms', findable);

  const progress = spans.map(({ conversationId, to }) => ({ conversationId, changeNo: to }));
  await insertAll(tx.db, 'searchProgress', progress, (query) =>
    query.onConflict((clash) =>
      clash.column('conversationId').doUpdateSet((eb) => ({
        changeNo: eb.fn('greatest', ['excluded.changeNo', 'searchProgress.changeNo']),
      })),
    ),
  );
}

/**
 * Brings the search index up to date for a query's conversations. The index follows their change
 * counts as an app would, which keeps it out of the commit that a sender waits for.
 */
export async function catchUpIndex({ services }, conversations) {
  const behind = await findBehind(conversations);
  while (behind.length > 0) {
    const spans = takeSpans(behind);
    await createContext(services).transact((tx) => indexSpans(tx, spans));
  }
}
