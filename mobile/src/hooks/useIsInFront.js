import { useSyncExternalStore } from 'react';
import { isForeground, onForegroundChange } from '../device/lifecycle';

/** Whether the app is in the foreground. */
export function useIsInFront() {
  return useSyncExternalStore(onForegroundChange, isForeground);
}
