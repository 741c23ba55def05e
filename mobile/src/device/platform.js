import { Platform } from 'react-native';

export const platformName = Platform.OS;

/** The web app is served by its own server; a phone build is told where that is. */
export const serverUrl =
  Platform.OS === 'web'
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080').replace(/\/$/, '');
