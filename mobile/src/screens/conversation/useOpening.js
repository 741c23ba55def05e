import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createActions } from '../../components/conversation/actions';
import { createTimeline } from '../../components/conversation/timeline';
import { createViewState, followChanges } from '../../components/conversation/viewState';
import { getDraft } from '../../stores/chat/drafts';
import { messageEvents } from '../../stores/chat/sync';
import { getThread } from '../../stores/chat/threadStore';
import { openThread, prefetchThreads, useThread } from '../../stores/chat/threads';
import { holds } from '../../stores/chat/window';
import { stopVoice, stopVoiceOf } from '../../stores/voicePlayback';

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
  const [asOpened] = useState(conversation);
  const thread = useThread(id);
  const placement = useStore(parts.timeline.store, (state) => state.placement);

  useLayoutEffect(() => openThread(id, { aroundSeq: seq }), [id, seq]);

  useLayoutEffect(() => {
    // Read afresh, because opening may have changed it since this render.
    const { isReady, messages } = getThread(id) ?? {};
    const { placement: placed, isStopgap } = parts.timeline.store.getState();
    const target = seq ?? (asOpened.unreadCount > 0 && asOpened.readSeq + 1);
    const isAtHand = isReady && (!target || holds(messages, target));
    if (isReady && (!placed || (isStopgap && isAtHand)))
      parts.timeline.start(asOpened, { seq, isStopgap: !isAtHand });
  }, [id, seq, parts, asOpened, thread]);

  // Opened far back, the end is fetched as well, so that going there or sending shows it at once.
  const isFarBack = Boolean(placement) && thread.hasNewer;
  useEffect(() => {
    if (isFarBack) prefetchThreads([id]);
  }, [id, isFarBack]);

  useLayoutEffect(() => followChanges(parts.view, thread.messages), [parts, thread.messages]);

  // What is being replied to, selected or played may lie outside the messages on show.
  useEffect(
    () =>
      messageEvents.on('message', (message) => {
        if (message.conversationId !== id) return;
        followChanges(parts.view, [message]);
        if (message.deletedAt) stopVoiceOf(message.id);
      }),
    [id, parts],
  );
  useEffect(() => stopVoice, []);

  return { parts, thread, placement };
}
