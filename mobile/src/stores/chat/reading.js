import { putReadMarker } from '../../api/chat';
import { isForeground } from '../../device/lifecycle';
import { isOffline } from '../../live/connection';
import { whileSignedIn } from '../account';
import {
  conversationEvents,
  followEvent,
  followMarker,
  getConversation,
  updateConversation,
  useConversations,
} from './conversations';
import { createRetry } from './retry';
import { withUnsentRead } from './summary';

const PAUSE_MS = 300;

const sending = new Set();
const retry = createRetry(sendMarkers);
let openId = null;

export function setOpenConversation(id) {
  openId = id;
}

/** A chat left open in a hidden tab is not being looked at. */
export function isBeingRead(id) {
  return id === openId && isForeground();
}

function withoutUnsent(seq) {
  return (conversation) => {
    const { unsentReadSeq, ...sent } = conversation;
    return unsentReadSeq === seq ? sent : conversation;
  };
}

async function sendMarker(id, seq) {
  sending.add(id);
  const { error, ...marker } = await putReadMarker(id, seq).catch((error) => ({ error }));
  if (!sending.has(id)) return;
  if (error && !error.isRefusal) {
    sending.delete(id);
    return retry.schedule();
  }
  followEvent(id, withoutUnsent(seq));
  if (!error) followMarker(marker);
  setTimeout(() => sending.delete(id) && sendMarkers(), PAUSE_MS);
}

function sendMarkers() {
  if (isOffline()) return;
  for (const { id, unsentReadSeq } of useConversations.getState().byId.values()) {
    if (unsentReadSeq !== undefined && !sending.has(id)) sendMarker(id, unsentReadSeq);
  }
}

export function markRead(id, seq) {
  const conversation = getConversation(id);
  if (!conversation || (seq <= conversation.readSeq && !conversation.markedUnread)) return;
  updateConversation(id, (held) => withUnsentRead(held, seq));
  if (!retry.isWaiting()) sendMarkers();
}

conversationEvents.on('fetched', () => {
  retry.reset();
  sendMarkers();
});
whileSignedIn(() => () => {
  sending.clear();
  retry.reset();
});
