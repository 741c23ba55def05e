import { APP_SCHEME, RETURN_PATH } from '@companion/rules/auth/protocol';
import { AuthRequest, Prompt } from 'expo-auth-session';
import { platformName, serverUrl } from './platform';

const redirectUri =
  platformName === 'web' ? `${serverUrl}/app/${RETURN_PATH}` : `${APP_SCHEME}://${RETURN_PATH}`;

/** Resolves to `{ code, codeVerifier }`, to `{ error }`, or to null if the person closes it. */
export async function openCompanyLogin({ forceLogin }) {
  const request = new AuthRequest({
    clientId: APP_SCHEME,
    redirectUri,
    prompt: forceLogin ? Prompt.Login : undefined,
  });
  const result = await request.promptAsync({ authorizationEndpoint: `${serverUrl}/auth/start` });
  if (result.type === 'success')
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  return result.type === 'error' ? { error: result.params.error ?? result.error.code } : null;
}
