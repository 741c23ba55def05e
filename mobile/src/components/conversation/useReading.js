import { useCallback, useContext, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useIsInFront } from '../../hooks/useIsInFront';
import { OnScreenContext } from '../../hooks/useQuery';
import { markRead, setOpenConversation } from '../../stores/chat/reading';
import { useOpenConversation, useView } from './viewState';

/** A row counts as seen once it has stayed, whole or filling part of the list, for a moment. */
export const SEEN = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 200 };

// More than this at once may not fit the screen, so following the end would skip some.
const FOLLOWED_AT_ONCE = 4;

function seqsOf(tokens) {
  return tokens.map(({ item }) => item?.message?.seq).filter(Boolean);
}

/**
 * Marks read what is really in front of the reader, and returns the list's
 * `onViewableItemsChanged`. What piled up while they were away, or offline, gets the divider.
 */
export function useReading(conversation, { messages, hasNewer }) {
  const { timeline } = useOpenConversation();
  const isOnScreen = useContext(OnScreenContext);
  const isInFront = useIsInFront();
  const isSearching = useView((view) => view.isSearching);
  const isStopgap = useStore(timeline.store, (state) => state.isStopgap);
  const isWatching = isOnScreen && isInFront && !isSearching && !isStopgap;
  const { id } = conversation;
  const newestSeq = hasNewer ? null : (messages.at(-1)?.seq ?? 0);
  const placement = useStore(timeline.store, (state) => state.placement);
  const state = useRef({ isWatching });

  useEffect(() => {
    if (!isOnScreen) return undefined;
    setOpenConversation(id);
    return () => setOpenConversation(null);
  }, [id, isOnScreen]);

  useEffect(() => {
    Object.assign(state.current, { newestSeq: null, seenSeq: 0 });
  }, [placement]);

  useEffect(() => {
    const before = { ...state.current };
    state.current.isWatching = isWatching;
    if (!isWatching) return;
    state.current.newestSeq = newestSeq;

    const arrived = before.newestSeq === null ? 0 : newestSeq - before.newestSeq;
    const hasPiledUp = arrived > (before.isWatching ? FOLLOWED_AT_ONCE : 0);
    const isFollowing = timeline.listRef.current?.getState().isWithinMaintainScrollAtEndThreshold;
    if (hasPiledUp && isFollowing && conversation.unreadCount > 0) timeline.start(conversation);
    else if (!before.isWatching) markRead(id, before.seenSeq);
  }, [id, conversation, timeline, isWatching, newestSeq, placement]);

  return useCallback(
    ({ viewableItems, changed }) => {
      state.current.seenSeq = Math.max(0, ...seqsOf(viewableItems));
      if (state.current.isWatching) markRead(id, state.current.seenSeq);
      timeline.notePassed(seqsOf(changed.filter(({ isViewable }) => isViewable)));
    },
    [id, timeline],
  );
}
