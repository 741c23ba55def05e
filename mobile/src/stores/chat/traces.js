import { fetchChanges } from '../../api/chat';
import { whileSignedIn } from '../account';
import { readCache, writeCache } from '../cache';
import { conversationEvents, getConversation } from './conversations';
import { messageEvents } from './sync';

// A trace is something of a message that the phone keeps outside its thread: a file, a quote or an
// alert. No thread may be there to catch up on a deletion made while the app was away.

const CACHE_NAME = 'chat/tracesChecked';

const listers = [];
// By conversation, its `{ changeCount, lastSeq }` when it was last checked. Null while signed out.
let checked = null;

/** `list()` gives a store's traces as `{ conversationId, seq }`. Their deletions then come as messages. */
export function keepsTraces(list) {
  listers.push(list);
}

function firstTraces() {
  const firstSeqs = new Map();
  for (const { conversationId, seq } of listers.flatMap((list) => list())) {
    firstSeqs.set(conversationId, Math.min(seq, firstSeqs.get(conversationId) ?? seq));
  }
  return firstSeqs;
}

function revisionsOf({ changeCount, lastSeq }) {
  return changeCount - lastSeq;
}

async function check(mine, id, firstSeq) {
  const conversation = getConversation(id);
  // A message's deletion always counts higher than its `seq`.
  const last = mine[id] ?? { changeCount: firstSeq, lastSeq: firstSeq };
  if (conversation && revisionsOf(conversation) === revisionsOf(last)) return;

  const asking = fetchChanges(id, { since: last.changeCount, only: 'deleted' });
  const { items, error } = await asking.catch((failure) => ({ error: failure }));
  if (checked !== mine) return;
  if (error?.status === 404 && !getConversation(id)) conversationEvents.emit('lost', id);
  if (error) return;

  for (const message of items) messageEvents.emit('message', message);
  if (!conversation) return;
  mine[id] = { changeCount: conversation.changeCount, lastSeq: conversation.lastSeq };
  writeCache(CACHE_NAME, mine);
}

async function checkAll() {
  const mine = checked;
  for (const [id, firstSeq] of firstTraces()) if (checked === mine) await check(mine, id, firstSeq);
}

conversationEvents.on('fetched', ({ isWholeList }) => isWholeList && checkAll());
conversationEvents.on('lost', (id) => {
  delete checked[id];
  writeCache(CACHE_NAME, checked);
});
whileSignedIn(() => {
  checked = readCache(CACHE_NAME) ?? {};
  return () => (checked = null);
});
