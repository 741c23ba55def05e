import { whileSignedIn } from '../account';
import { readCache } from '../cache';
import { forgetMedia } from '../media';
import { conversationEvents } from './conversations';
import { cacheLazily } from './saved';
import { messageEvents } from './sync';
import { keepsTraces } from './traces';

const CACHE_NAME = 'chat/seenMedia';
const MOST_REMEMBERED = 1000;

// A deleted message no longer names its file, so the phone notes it beforehand, by message id.
let seen = new Map();

function save() {
  const entries = seen;
  cacheLazily(CACHE_NAME, () => [...entries].slice(-MOST_REMEMBERED));
}

function forget(messageId) {
  forgetMedia(seen.get(messageId).mediaKey);
  seen.delete(messageId);
  save();
}

/** Notes the files of messages that may be shown, and drops those of deleted ones from the phone. */
export function trackMedia(messages) {
  for (const { id, conversationId, seq, mediaKey, deletedAt } of messages) {
    if (deletedAt && seen.has(id)) forget(id);
    if (!mediaKey || seen.has(id)) continue;
    seen.set(id, { conversationId, seq, mediaKey });
    save();
  }
}

keepsTraces(() => [...seen.values()]);
messageEvents.on('message', (message) => trackMedia([message]));
messageEvents.on('page', trackMedia);
conversationEvents.on('lost', (lostId) => {
  for (const [id, { conversationId }] of seen) if (conversationId === lostId) forget(id);
});
whileSignedIn(() => {
  seen = new Map(readCache(CACHE_NAME));
});
