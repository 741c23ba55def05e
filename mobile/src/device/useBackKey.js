import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Lets Android's back button, or Escape in a browser, call `onBack` when there is one. */
export function useBackKey(onBack) {
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
