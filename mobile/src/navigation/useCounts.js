import { useQuery } from '../hooks/useQuery';
import { useMe } from '../stores/account';
import { useUnreadMessageCount } from '../stores/chat/background';
import { homeQuery } from '../stores/home';

/** What waits in each destination, by its key. */
export function useCounts() {
  const { roles } = useMe();
  const { data } = useQuery(homeQuery, undefined, { enabled: roles.includes('employee') });
  return { ...data?.counts, chats: useUnreadMessageCount() };
}
