import { fetchChanges, fetchHistory } from '../../api/chat';
import { onLive } from '../../live/connection';
import { createEmitter } from '../../utils/emitter';
import { whileSignedIn } from '../account';
import {
  conversationEvents,
  followEvent,
  getConversation,
  myId,
  useConversations,
} from './conversations';
import { createRetry } from './retry';
import { withMessage } from './summary';
import { dropThread, getThread, putThread, updateThread, useThreads } from './threadStore';
import { PAGE_SIZE, threadOf, withChanges, withPage } from './window';

// Further behind than this, starting again from the end is quicker than catching up.
const MOST_CHANGES_WHEN_OPEN = 2000;

/** Emits each new or altered `message`, each `page` of history, and the id of a `restarted` thread. */
export const messageEvents = createEmitter();

// By conversation, while requests for it are under way: `{ queue, count, heard }`.
const errands = new Map();
const retry = createRetry(catchUpAll);

/** A conversation's row is enough to start its thread: it holds the last message. */
export function startThread(id) {
  const { firstSeq, changeCount, lastMessage } = getConversation(id);
  const { viewers, isReady } = getThread(id) ?? {};
  const latest = lastMessage ? [lastMessage] : [];
  errands.delete(id);
  messageEvents.emit('page', latest);
  putThread(id, { ...threadOf({ firstSeq, changeCount, latest }), viewers, isReady });
}

function withNext(thread, heard) {
  const next = heard.get(thread.changeCount + 1);
  if (!next) return thread;
  return withNext(withChanges(thread, { items: [next], changeCount: next.changeNo }), heard);
}

/**
 * Runs a thread's requests one at a time. `work(apply)` gives `apply` a change to the thread, after
 * which the messages heard meanwhile are applied too.
 */
function inTurn(id, work) {
  const errand = errands.get(id) ?? { queue: Promise.resolve(), count: 0, heard: new Map() };
  const isCurrent = () => errands.get(id) === errand && Boolean(getThread(id));
  const apply = (change) =>
    isCurrent() && updateThread(id, (thread) => withNext(change(thread), errand.heard));
  errands.set(id, errand);
  errand.count += 1;

  const done = errand.queue
    .then(() => isCurrent() && work(apply))
    .finally(() => {
      errand.count -= 1;
      if (errand.count === 0 && errands.get(id) === errand) errands.delete(id);
    });
  errand.queue = done.catch(() => {});
  return done;
}

function lagOf(id, changeCount = getConversation(id)?.changeCount) {
  return changeCount - getThread(id)?.changeCount || 0;
}

/** Brings a thread up to a change count, by default its conversation's. Never rejects. */
export async function catchUp(id, changeCount) {
  const lag = lagOf(id, changeCount);
  if (lag <= 0) return;
  if (lagOf(id) > (getThread(id).viewers ? MOST_CHANGES_WHEN_OPEN : PAGE_SIZE)) {
    startThread(id);
    messageEvents.emit('restarted', id);
    return;
  }
  await inTurn(id, async (apply) => {
    if (lagOf(id, changeCount) <= 0) return;
    const changes = await fetchChanges(id, { since: getThread(id).changeCount });
    apply((thread) =>
      thread.changeCount < changes.changeCount ? withChanges(thread, changes) : thread,
    );
    for (const message of changes.items) messageEvents.emit('message', message);
  }).catch((error) => error.isRefusal || retry.schedule());
}

function catchUpAll() {
  const { byId, isLoaded } = useConversations.getState();
  for (const id of Object.keys(useThreads.getState())) {
    if (byId.get(id)?.firstSeq === getThread(id)?.firstSeq) catchUp(id);
    else if (byId.has(id) || isLoaded) forget(id);
  }
}

function forget(id) {
  errands.delete(id);
  // Even with no thread here, another tab may have left one on disk.
  if (!getThread(id) || !getConversation(id)) return dropThread(id);
  startThread(id);
  messageEvents.emit('restarted', id);
}

/** Fetches the page that `paramsOf(thread)` names when its turn comes, if it names one. */
export function loadPage(id, paramsOf, shouldJump = () => false) {
  return inTurn(id, async (apply) => {
    const params = paramsOf(getThread(id));
    if (!params) return;
    const page = await fetchHistory(id, { limit: PAGE_SIZE, ...params });
    const known = Math.max(page.changeCount, getThread(id)?.changeCount);
    // A page from after a rejoin would not fit this thread; the list's next answer restarts it.
    apply((thread) =>
      page.firstSeq === thread.firstSeq ? withPage(thread, page, { jumps: shouldJump() }) : thread,
    );
    messageEvents.emit('page', page.items);
    catchUp(id, known);
  });
}

/** Takes a message from the socket or from a reply. Resolves once its thread has caught up to it. */
export function receiveMessage(message) {
  const { conversationId: id, changeNo } = message;
  if (!getThread(id) && getConversation(id)) startThread(id);
  errands.get(id)?.heard.set(changeNo, message);
  updateThread(id, (thread) => withNext(thread, new Map([[changeNo, message]])));
  followEvent(id, (conversation) => withMessage(conversation, message, myId()));
  messageEvents.emit('message', message);
  return catchUp(id, changeNo);
}

onLive('message.new', receiveMessage);
onLive('message.update', receiveMessage);
onLive('resync', retry.reset);
conversationEvents.on('lost', forget);
conversationEvents.on('fetched', catchUpAll);
whileSignedIn(() => () => {
  errands.clear();
  retry.reset();
});
