import { RETURN_PATH } from '@companion/rules/auth/protocol';

/** On a phone the login's answer belongs to expo-auth-session, and must not move the router. */
export function redirectSystemPath({ path, initial }) {
  if (!path.includes(`/${RETURN_PATH}?`)) return path;
  return initial ? '/' : null;
}
