import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function isForeground() {
  return AppState.currentState === 'active';
}

export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', () => listener(isForeground()));
  return () => subscription.remove();
}

export function onNetworkChange(listener) {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
  return () => subscription.remove();
}
