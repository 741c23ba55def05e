import { create } from 'zustand';
import { whileSignedIn } from '../account';
import { readCacheUnder, writeCache } from '../cache';
import { conversationEvents } from './conversations';
import { messageEvents } from './sync';
import { keepsTraces } from './traces';

// One key a draft, so that two browser tabs do not overwrite each other's.
const FOLDER = 'chat/draft/';

/** Drafts by conversation id. */
export const useDrafts = create(() => ({}));

export function getDraft(conversationId) {
  return useDrafts.getState()[conversationId];
}

function dropDraft(conversationId) {
  useDrafts.setState(({ [conversationId]: _dropped, ...others }) => others, true);
  writeCache(FOLDER + conversationId, undefined);
}

export function saveDraft(conversationId, draft) {
  if (draft.text?.trim() || draft.replyTo) {
    useDrafts.setState({ [conversationId]: draft });
    writeCache(FOLDER + conversationId, draft);
  } else if (getDraft(conversationId)) {
    dropDraft(conversationId);
  }
}

keepsTraces(() => Object.values(useDrafts.getState()).flatMap(({ replyTo }) => replyTo ?? []));
messageEvents.on('message', (message) => {
  const draft = getDraft(message.conversationId);
  if (draft?.replyTo?.id !== message.id) return;
  saveDraft(message.conversationId, { ...draft, replyTo: message.deletedAt ? null : message });
});
conversationEvents.on('lost', dropDraft);
whileSignedIn(() => {
  // Written again, so that drafts are the last thing that a full cache lets go.
  for (const [id, draft] of readCacheUnder(FOLDER)) saveDraft(id, draft);
  return () => useDrafts.setState({}, true);
});
