// What chat does whichever screen is on show: alerts, sending, and tidying after a deletion.
import './banners';
import './drafts';
import './outbox';
import './prefetch';
import './queries';
import './seenMedia';
import { serverNow } from '../account';
import { useConversations } from './conversations';
import { badgeShareOf } from './summary';

export function useUnreadMessageCount() {
  return useConversations(({ byId }) => {
    const now = serverNow();
    return [...byId.values()].reduce((sum, chat) => sum + badgeShareOf(chat, now), 0);
  });
}
