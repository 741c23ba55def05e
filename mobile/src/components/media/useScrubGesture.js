import { useRef, useState } from 'react';

const LONG_PRESS_MS = 400;
const SLOP = 8;

/** A track's handlers. `dragged`, and what `onPick` is given, are shares of its width. */
export function useScrubGesture({ canDrag, onPick, onLongPress }) {
  const width = useRef(1);
  // `kind` is `tap` until the finger moves or stays: then `drag`, or null when it picks nothing.
  const touch = useRef({});
  const [dragged, setDragged] = useState(null);

  function shareAt({ pageX }) {
    return Math.min(1, Math.max(0, (pageX - touch.current.left) / width.current));
  }

  function become(kind) {
    clearTimeout(touch.current.timer);
    touch.current.kind = kind;
  }

  function grant({ nativeEvent: { pageX, locationX } }) {
    const timer = setTimeout(() => {
      become(null);
      onLongPress?.();
    }, LONG_PRESS_MS);
    touch.current = { kind: 'tap', startX: pageX, left: pageX - locationX, timer };
  }

  function move({ nativeEvent }) {
    const { kind, startX } = touch.current;
    if (kind === 'tap' && Math.abs(nativeEvent.pageX - startX) > SLOP)
      become(canDrag ? 'drag' : null);
    if (touch.current.kind === 'drag') setDragged(shareAt(nativeEvent));
  }

  function end() {
    become(null);
    setDragged(null);
  }

  function release({ nativeEvent }) {
    if (touch.current.kind) onPick(shareAt(nativeEvent));
    end();
  }

  const gesture = {
    onLayout: ({ nativeEvent }) => (width.current = nativeEvent.layout.width),
    onStartShouldSetResponder: () => true,
    onResponderGrant: grant,
    onResponderMove: move,
    onResponderTerminate: end,
    onResponderRelease: release,
  };
  return { dragged, gesture };
}
