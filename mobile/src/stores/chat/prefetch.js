import { onForegroundChange } from '../../device/lifecycle';
import { flushCache } from '../cache';
import { useConversations } from './conversations';
import { inListOrder } from './summary';
import { prefetchThreads } from './threads';

const MOST_PREFETCHED = 12;

/** The chats to keep readable offline, from a list in its order. */
export function idsToPrefetch(conversations) {
  return conversations
    .filter(({ archived }) => !archived)
    .slice(0, MOST_PREFETCHED)
    .map(({ id }) => id);
}

// On the way out, so that the app's start stays cheap.
onForegroundChange(async (isForeground) => {
  if (isForeground) return;
  await prefetchThreads(idsToPrefetch(inListOrder([...useConversations.getState().byId.values()])));
  // A background app's timers may never run.
  flushCache();
});
