import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMe } from '../../stores/account';
import { useConversationList } from '../../stores/chat/conversations';
import { useDrafts } from '../../stores/chat/drafts';
import { useQueue } from '../../stores/chat/queue';

/** The list without direct chats that the other person has opened and not yet written in. */
export function useListedConversations() {
  const myId = useMe().id;
  const list = useConversationList();
  const draftIds = useDrafts(useShallow(Object.keys));
  const queuedIds = useQueue(useShallow(({ items }) => items.map((item) => item.conversationId)));

  return useMemo(() => {
    const isListed = ({ id, type, lastSeq, createdById }) =>
      type === 'group' ||
      lastSeq > 0 ||
      createdById === myId ||
      draftIds.includes(id) ||
      queuedIds.includes(id);
    return { ...list, data: list.data && { items: list.data.items.filter(isListed) } };
  }, [list, myId, draftIds, queuedIds]);
}
