import { createStore } from 'zustand';
import { getThread } from '../../stores/chat/threadStore';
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
  const store = createStore(() => ({
    placement: null,
    isStopgap: false,
    unread: null,
    waysBack: [],
  }));
  let latestMove = 0;

  function place(where, isStopgap = false) {
    latestMove += 1;
    store.setState({ placement: { ...where, key: latestMove }, isStopgap });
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
    takeOver();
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

  /** The reader has moved by themselves, so the list stays where they put it. */
  function takeOver() {
    store.setState({ isStopgap: false });
    view.setState({ highlight: null });
  }

  function toLatest({ animated }) {
    store.setState({ waysBack: [] });
    takeOver();
    const { distanceFromEnd, scrollLength } = listRef.current?.getState() ?? {};
    if (!getThread(conversationId)?.hasNewer && distanceFromEnd < scrollLength * 3)
      return listRef.current.scrollToEnd({ animated });
    showLatest(conversationId);
    return place({});
  }

  /**
   * Waits for the new row to be drawn. Sent to its end any sooner, the list stops short of it, by
   * as much as it guessed that row's height wrong.
   */
  function showSent() {
    requestAnimationFrame(() => listRef.current && toLatest({ animated: false }));
  }

  /**
   * Draws the divider above what is unread, and starts there unless given a `seq`. A stopgap shows
   * what the phone has while that place is still loading, and marks nothing read.
   */
  function start({ readSeq, lastSeq, unreadCount }, { seq, isStopgap } = {}) {
    store.setState({ unread: unreadCount > 0 ? { after: readSeq, until: lastSeq } : null });
    if (seq) view.setState({ highlight: { seq } });
    place(seq ? { seq } : { unread: unreadCount > 0 }, isStopgap);
  }

  /** Whoever scrolls back to a reply by hand needs no button to take them there. */
  function notePassed(seqs) {
    const { waysBack } = store.getState();
    if (waysBack.some((seq) => seqs.includes(seq)))
      store.setState({ waysBack: waysBack.filter((seq) => !seqs.includes(seq)) });
  }

  return { store, listRef, start, jumpTo, toLatest, showSent, takeOver, notePassed };
}
