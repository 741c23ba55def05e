import { isOffline } from '../../live/connection';
import { conversationEvents, getConversation } from './conversations';
import { catchUp, loadPage, messageEvents, startThread } from './sync';
import { getThread, updateThread, useThreads } from './threadStore';
import { PAGE_SIZE, atLatest, holds } from './window';

// How long a skeleton may stand in for messages that the phone already has.
const PATIENCE_MS = 1500;
const LOADING = { messages: [], hasOlder: false, hasNewer: false, isLoading: true };

// Counts moves, so that a slow jump does not undo a later one.
let moveCount = 0;

export function useThread(id) {
  return useThreads(({ [id]: thread }) => (thread?.isReady ? thread : LOADING));
}

function note(id, facts) {
  updateThread(id, (thread) => ({ ...thread, ...facts }));
}

function noteOutcome(id, loading) {
  return loading.then(
    () => getThread(id)?.error && note(id, { error: undefined }),
    (error) => note(id, { error }),
  );
}

function lacksLatest({ latest, firstSeq }) {
  return latest.length < PAGE_SIZE && latest[0]?.seq > firstSeq;
}

function fillLatest(id) {
  const rest = ({ latest }) => ({ before: latest[0].seq, limit: PAGE_SIZE - latest.length });
  return loadPage(id, (thread) => lacksLatest(thread) && rest(thread));
}

function loadBeyond(id, paramsOf) {
  const thread = getThread(id);
  const wanted = thread && JSON.stringify(paramsOf(thread));
  // Asked again while that page was on its way, the edge has moved and nothing more is needed.
  const once = (now) => JSON.stringify(paramsOf(now)) === wanted && paramsOf(now);
  return noteOutcome(id, loadPage(id, once));
}

export function loadOlder(id) {
  return loadBeyond(id, ({ hasOlder, messages }) => hasOlder && { before: messages[0].seq });
}

export function loadNewer(id) {
  return loadBeyond(id, ({ hasNewer, messages }) => hasNewer && { after: messages.at(-1).seq });
}

export function showLatest(id) {
  moveCount += 1;
  updateThread(id, (thread) => (thread.hasNewer ? atLatest(thread) : thread));
}

export async function showAround(id, seq) {
  const move = ++moveCount;
  const { messages = [], latest = [] } = getThread(id) ?? {};
  if (holds(messages, seq)) return;
  if (holds(latest, seq)) return showLatest(id);
  await loadPage(
    id,
    () => ({ around: seq }),
    () => move === moveCount,
  );
}

async function loadStart(id, startSeq) {
  await catchUp(id);
  const isNearEnd = !(startSeq < getConversation(id)?.lastSeq - PAGE_SIZE);
  await (isNearEnd ? fillLatest(id) : showAround(id, startSeq));
}

function begin(id, aroundSeq) {
  const { unreadCount, readSeq, changeCount } = getConversation(id);
  const startSeq = aroundSeq ?? (unreadCount > 0 ? readSeq + 1 : undefined);
  const thread = getThread(id);
  const isAtHand = startSeq ? holds(thread.messages, startSeq) : thread.changeCount >= changeCount;
  const show = () => getThread(id)?.viewers > 0 && note(id, { isReady: true });

  if (isOffline() || (isAtHand && !lacksLatest(thread))) show();
  const timer = setTimeout(show, PATIENCE_MS);
  noteOutcome(id, loadStart(id, startSeq)).then(() => {
    clearTimeout(timer);
    show();
  });
}

/** Keeps a thread on show until the returned function is called. */
export function openThread(id, { aroundSeq } = {}) {
  let isViewing = false;

  function view() {
    // Being removed from a chat drops its thread, and being added again must bring it back.
    if (!getConversation(id) || (isViewing && getThread(id)?.viewers > 0)) return;
    isViewing = true;
    if (!getThread(id)) startThread(id);
    note(id, { viewers: (getThread(id).viewers ?? 0) + 1 });
    begin(id, aroundSeq);
  }

  view();
  const stops = [
    conversationEvents.on('fetched', () => {
      view();
      if (getThread(id)?.error) noteOutcome(id, fillLatest(id));
    }),
    messageEvents.on('restarted', (other) => other === id && noteOutcome(id, fillLatest(id))),
  ];

  return function close() {
    for (const stop of stops) stop();
    if (!isViewing) return;
    updateThread(id, ({ viewers, ...thread }) =>
      viewers > 1
        ? { ...thread, viewers: viewers - 1 }
        : atLatest({ ...thread, isReady: false, error: undefined }),
    );
  };
}

/** Fetches the end of chats, so that they open at once and offline. Never rejects. */
export async function prefetchThreads(ids) {
  if (isOffline()) return;
  const filling = ids.filter(getConversation).map((id) => {
    if (!getThread(id)) startThread(id);
    return fillLatest(id);
  });
  await Promise.allSettled(filling);
}
