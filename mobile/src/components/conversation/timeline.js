import { createStore } from 'zustand';
import { showAround, showLatest } from '../../stores/chat/threads';
import { showToast } from '../../stores/overlays';

const ROWS_TO_GLIDE = 25;

/**
 * Moves the reader about a conversation. A `placement` says where the list starts: at a `seq`, at
 * the `unread` divider, or else at the end. A nearby message is scrolled to; for any other the
 * list starts afresh, which lands exactly although the rows between were never measured.
 */
export function createTimeline(conversationId, view) {
  const listRef = { current: null };
  const store = createStore(() => ({ placement: null, unread: null, waysBack: [] }));
  let latestMove = 0;

  function place(where) {
    latestMove += 1;
    store.setState({ placement: { ...where, key: latestMove } });
  }

  function glideTo(seq) {
    const { data = [], start, end } = listRef.current?.getState() ?? {};
    const index = data.findIndex((row) => row.message?.seq === seq);
    if (index < 0 || index < start - ROWS_TO_GLIDE || index > end + ROWS_TO_GLIDE) return false;
    listRef.current.scrollToKey({ key: data[index].key, viewPosition: 0.4, animated: true });
    return true;
  }

  /** Shows and highlights a message. `from` is the seq to offer a way back to. */
  async function jumpTo(seq, { from } = {}) {
    const move = (latestMove += 1);
    if (!glideTo(seq)) {
      try {
        await showAround(conversationId, seq);
      } catch (error) {
        return showToast(error.message);
      }
      if (move !== latestMove) return undefined;
      place({ seq });
    }
    view.setState({ highlight: { seq } });
    const waysBack = store.getState().waysBack.filter((other) => other !== seq && other !== from);
    return store.setState({ waysBack: from ? [...waysBack, from] : waysBack });
  }

  function toLatest({ hasNewer, animated }) {
    store.setState({ waysBack: [] });
    view.setState({ highlight: null });
    const { distanceFromEnd, scrollLength } = listRef.current?.getState() ?? {};
    if (!hasNewer && distanceFromEnd < scrollLength * 3)
      return listRef.current.scrollToEnd({ animated });
    showLatest(conversationId);
    return place({});
  }

  /** Draws the divider above what is unread now, and starts there unless given a `seq`. */
  function start({ readSeq, lastSeq, unreadCount }, seq) {
    store.setState({ unread: unreadCount > 0 ? { after: readSeq, until: lastSeq } : null });
    if (seq) view.setState({ highlight: { seq } });
    place(seq ? { seq } : { unread: unreadCount > 0 });
  }

  /** Whoever scrolls back to a reply by hand needs no button to take them there. */
  function notePassed(seqs) {
    const { waysBack } = store.getState();
    if (waysBack.some((seq) => seqs.includes(seq)))
      store.setState({ waysBack: waysBack.filter((seq) => !seqs.includes(seq)) });
  }

  return { store, listRef, start, jumpTo, toLatest, notePassed };
}
