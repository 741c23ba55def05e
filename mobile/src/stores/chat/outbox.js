import { quoteOf } from '@companion/rules/chat/messages';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '../../device/ids';
import { onForegroundChange } from '../../device/lifecycle';
import { queuedFiles } from '../../device/queuedFiles';
import { onLive } from '../../live/connection';
import { reportUnsent, serverNow, whileSignedIn } from '../account';
import { conversationEvents, myId } from './conversations';
import { abortDelivery, deliver, resumeDelivery, stopDelivery } from './delivery';
import {
  closeQueue,
  nextTurn,
  openQueue,
  putQueued,
  readQueue,
  removeQueued,
  updateQueued,
  useQueue,
} from './queue';
import { messageEvents } from './sync';
import { useThreads } from './threadStore';
import { keepsTraces } from './traces';
import { endTyping } from './typing';
import { withQuoteFrom } from './window';

let copying = Promise.resolve();

export function useQueued(conversationId) {
  return useQueue(
    useShallow(({ items }) => items.filter((item) => item.conversationId === conversationId)),
  );
}

function enqueue(
  conversationId,
  { text, replyTo, mentions = [], file = null, clientId = newId() },
) {
  putQueued({
    clientId,
    conversationId,
    kind: file?.kind ?? 'text',
    text: text || null,
    replyTo: replyTo ? quoteOf(replyTo) : null,
    mentions,
    file,
    queuedAt: new Date(serverNow()).toISOString(),
    turn: nextTurn(),
    status: 'waiting',
    progress: 0,
    error: null,
  });
  deliver();
}

export function sendText(conversationId, { text, replyTo, mentions }) {
  endTyping(conversationId);
  enqueue(conversationId, { text, replyTo, mentions });
}

/** Copies the file out of the system's cache first. Several keep the order of their calls. */
export function sendFile(conversationId, picked, { text, replyTo } = {}) {
  const { folder } = useQueue.getState();
  const clientId = newId();
  const queued = copying.then(async () => {
    const file = await queuedFiles.keep(clientId, picked);
    if (useQueue.getState().folder !== folder) return queuedFiles.discard(clientId);
    enqueue(conversationId, { clientId, file, text, replyTo });
  });
  copying = queued.catch(() => {});
  return queued;
}

export function retryQueued(clientId) {
  updateQueued(clientId, { status: 'waiting', error: null, turn: nextTurn() });
  resumeDelivery();
}

export function discardQueued(clientId) {
  abortDelivery(clientId);
  removeQueued(clientId);
}

// The socket may bring a message before, or instead of, the reply to its send.
function dropDelivered(threads) {
  for (const { conversationId, clientId } of useQueue.getState().items) {
    const isIt = (message) => message.clientId === clientId && message.senderId === myId();
    if (threads[conversationId]?.latest.some(isIt)) removeQueued(clientId);
  }
}

async function resume() {
  const { folder } = useQueue.getState();
  await readQueue();
  if (!folder || useQueue.getState().folder !== folder) return;
  dropDelivered(useThreads.getState());
  resumeDelivery();
}

function quoting() {
  return useQueue.getState().items.filter(({ replyTo }) => replyTo?.state === 'shown');
}

useThreads.subscribe(dropDelivered);
keepsTraces(() =>
  quoting().map(({ conversationId, replyTo: { seq } }) => ({ conversationId, seq })),
);
messageEvents.on('message', (message) => {
  for (const item of quoting()) {
    const { replyTo } = withQuoteFrom(item, message);
    if (replyTo !== item.replyTo) updateQueued(item.clientId, { replyTo });
  }
});
// The original is out of reach even after being added again, so a reply to it could never be sent.
conversationEvents.on('lost', (id) => {
  for (const { clientId, conversationId, replyTo } of useQueue.getState().items) {
    if (conversationId === id && replyTo) updateQueued(clientId, { replyTo: null });
  }
});
onLive('resync', resume);
// Offline there is no `resync`, and this tab must still show, and warn of, what another has queued.
onForegroundChange((isForeground) => isForeground && readQueue());
reportUnsent(() => useQueue.getState().items.length);
whileSignedIn((me) => {
  openQueue(me.id);
  resume();
  return (reason) => {
    stopDelivery();
    return closeQueue({ keep: reason === 'expired' });
  };
});
