import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createActions } from '../../components/conversation/actions';
import { createTimeline } from '../../components/conversation/timeline';
import { createViewState, followChanges } from '../../components/conversation/viewState';
import { getDraft } from '../../stores/chat/drafts';
import { openThread, useThread } from '../../stores/chat/threads';

function createParts(conversationId) {
  const view = createViewState(getDraft(conversationId)?.replyTo);
  return { view, timeline: createTimeline(conversationId, view), actions: createActions(view) };
}

/**
 * Opens a conversation at `seq`, or else at its first unread message. Gives the `parts` that its
 * components share, its `thread`, and the list's `placement` once there is something to place.
 */
export function useOpening(conversation, seq) {
  const { id } = conversation;
  const [parts] = useState(() => createParts(id));
  const [isOpen, setOpen] = useState(false);
  const thread = useThread(id);
  const placement = useStore(parts.timeline.store, (state) => state.placement);
  const canStart = isOpen && !thread.isLoading && !placement;

  useLayoutEffect(() => {
    setOpen(true);
    return openThread(id, { aroundSeq: seq });
  }, [id, seq]);

  useLayoutEffect(() => {
    if (canStart) parts.timeline.start(conversation, seq);
  }, [canStart, parts, conversation, seq]);

  useLayoutEffect(() => followChanges(parts.view, thread.messages), [parts, thread.messages]);

  return { parts, thread, placement };
}
