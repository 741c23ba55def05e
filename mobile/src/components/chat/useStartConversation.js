import { useAction } from '../../hooks/useAction';
import { findDirectChat, startConversation } from '../../stores/chat/conversationActions';

/** `start(body)` calls `onOpen(id)`. A direct chat that exists opens at once, offline too. */
export function useStartConversation(onOpen) {
  const { run, isBusy } = useAction((body, options) =>
    startConversation(body, options).then(onOpen),
  );

  function start(body) {
    const existing = body.type === 'direct' && findDirectChat(body.memberIds[0]);
    return existing ? onOpen(existing.id) : run(body);
  }

  return { start, isBusy };
}
