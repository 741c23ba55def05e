import { useContext, useLayoutEffect, useRef } from 'react';
import { OnScreenContext } from './useQuery';

/**
 * Gives `element`, or while another page covers this one, the last that was on show. A long list
 * needs this: a browser hides covered pages, so new rows measure zero and it would draw them all.
 */
export function useHeldWhileCovered(element) {
  const isOnScreen = useContext(OnScreenContext);
  const shown = useRef(null);
  useLayoutEffect(() => {
    if (isOnScreen) shown.current = element;
  });
  return isOnScreen ? element : shown.current;
}
