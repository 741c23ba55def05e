import { useRef } from 'react';

const TAP_MS = 300;
const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 60;
const ACTIONS = [{ name: 'activate' }];

/**
 * The microphone button's handlers. Hold and release sends, sliding left discards, and sliding up
 * locks. A tap, a key or a screen reader starts hands-free, and the next one sends.
 */
export function useRecordGesture(recording) {
  const hold = useRef(null);
  const releasedAt = useRef(-Infinity);
  const stateNow = recording.store.getState;

  function activate() {
    if (stateNow().phase === 'idle') recording.start({ isLocked: true });
    else recording.send();
  }

  function grant({ nativeEvent: { pageX, pageY } }) {
    const isNew = stateNow().phase === 'idle';
    hold.current = { pageX, pageY, at: performance.now(), isNew };
    if (isNew) recording.start({ isLocked: false });
    // Keeps Android's native gestures, such as the drawer's, from taking the finger.
    return true;
  }

  function move({ nativeEvent: { pageX, pageY } }) {
    if (!hold.current || stateNow().isLocked) return;
    if (hold.current.pageY - pageY > LOCK_DISTANCE) recording.lock();
    else if (hold.current.pageX - pageX > CANCEL_DISTANCE) {
      hold.current = null;
      recording.discard();
    }
  }

  function release() {
    releasedAt.current = performance.now();
    if (!hold.current) return;
    const { at, isNew } = hold.current;
    const { phase, isLocked } = stateNow();
    const wasHeld = phase === 'recording' && !isLocked && releasedAt.current - at > TAP_MS;
    if (wasHeld || !isNew) recording.send();
    else recording.lock();
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: grant,
    onResponderMove: move,
    onResponderRelease: release,
    // The system took the finger, as its permission question does: nothing is sent or lost.
    onResponderTerminate: recording.lock,
    onContextMenu: (event) => event.preventDefault(),
    // A browser follows every release with a click; one that stands alone came from a key.
    onClick: () => performance.now() - releasedAt.current > TAP_MS && activate(),
    accessibilityActions: ACTIONS,
    onAccessibilityAction: activate,
  };
}
