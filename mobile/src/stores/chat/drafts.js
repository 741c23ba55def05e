import { create } from 'zustand';
import { whileSignedIn } from '../account';
import { readCache, writeCache } from '../cache';
import { conversationEvents } from './conversations';
import { messageEvents } from './sync';

const CACHE_NAME = 'chat/drafts';

/** Drafts by conversation id. */
export const useDrafts = create(() => ({}));

function store(drafts) {
  useDrafts.setState(drafts, true);
  writeCache(CACHE_NAME, drafts);
}

export function getDraft(conversationId) {
  return useDrafts.getState()[conversationId];
}

export function saveDraft(conversationId, draft) {
  const { [conversationId]: old, ...others } = useDrafts.getState();
  if (draft?.text?.trim() || draft?.replyTo) store({ ...others, [conversationId]: draft });
  else if (old) store(others);
}

messageEvents.on('message', (message) => {
  const draft = getDraft(message.conversationId);
  if (draft?.replyTo?.id !== message.id) return;
  saveDraft(message.conversationId, { ...draft, replyTo: message.deletedAt ? null : message });
});
conversationEvents.on('lost', (id) => saveDraft(id, null));
whileSignedIn(() => {
  // Written again, so that drafts are the last thing that a full cache lets go.
  store(readCache(CACHE_NAME) ?? {});
  return () => useDrafts.setState({}, true);
});
