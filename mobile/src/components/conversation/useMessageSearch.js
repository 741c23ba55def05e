import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useSearch } from '../../hooks/useSearch';
import { messageSearchQuery } from '../../stores/chat/queries';

const HITS_AHEAD = 3;

/** Search within one conversation: a list of `hits`, then a walk through them from `index`. */
export function useMessageSearch(conversationId, { view, timeline }) {
  const isOpen = useStore(view, (state) => state.isSearching);
  const [text, setText] = useState('');
  const [hitId, setHitId] = useState(null);
  const hasText = text.trim() !== '';
  const query = useSearch(
    messageSearchQuery,
    text,
    { conversationId },
    { enabled: isOpen && hasText },
  );
  const hits = (hasText && query.data?.items) || [];
  const index = hits.findIndex(({ id }) => id === hitId);

  function type(typed) {
    setText(typed);
    setHitId(null);
  }

  function visit(position) {
    if (!hits[position]) return;
    Keyboard.dismiss();
    setHitId(hits[position].id);
    timeline.jumpTo(hits[position].seq);
    if (position >= hits.length - HITS_AHEAD) query.loadMore();
  }

  function open() {
    type('');
    view.setState({ isSearching: true });
  }

  return {
    isOpen,
    isListing: isOpen && hasText && index < 0,
    text,
    query,
    hits,
    index,
    open,
    close: () => view.setState({ isSearching: false }),
    type,
    visit,
    next: () => visit(index + 1),
    list: () => setHitId(null),
  };
}
