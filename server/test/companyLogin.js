import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { createLoginProvider } from '../src/demo/loginProvider.js';
import { digest, newSecret } from '../src/infra/ids.js';
import { freePort } from './freePort.js';
import { startCompany } from './startCompany.js';

const RETURN_URL = 'companion://signed-in';

/** Follows redirects as a browser would, choosing `subject` on the provider's page. */
async function browseLogin(startUrl, subject) {
  const cookies = new Map();
  let url = startUrl;
  while (url.startsWith('http')) {
    const target = url.includes('/choose/') ? `${url}?as=${subject}` : url;
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(target, { redirect: 'manual', headers });
    if (!response.headers.has('location')) throw new Error(await response.text());
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    url = new URL(response.headers.get('location'), url).href;
  }
  return Object.fromEntries(new URL(url).searchParams);
}

/** The address at which the app begins a sign-in, and the verifier that it keeps. */
export function beginLogin(serverUrl, returnUrl = RETURN_URL) {
  const codeVerifier = newSecret();
  const query = new URLSearchParams({
    redirect_uri: returnUrl,
    state: 'app-state',
    code_challenge: digest(codeVerifier),
    code_challenge_method: 'S256',
  });
  return { startUrl: `${serverUrl}/auth/start?${query}`, codeVerifier };
}

export async function followOnce(url) {
  return (await fetch(url, { redirect: 'manual' })).headers.get('location');
}

/** What the app does before it trades the code: returns `{ code, codeVerifier }` or `{ error }`. */
export async function logIn(serverUrl, subject, returnUrl) {
  const { startUrl, codeVerifier } = beginLogin(serverUrl, returnUrl);
  return { ...(await browseLogin(startUrl, subject)), codeVerifier };
}

/** A real OpenID provider at `issuer`, for one test. Returns a function that stops it early. */
export async function startProvider(options) {
  const provider = createServer(createLoginProvider(options));
  await once(provider.listen(new URL(options.issuer).port, '127.0.0.1'), 'listening');

  function stop() {
    provider.close().closeAllConnections();
  }
  onTestFinished(stop);
  return stop;
}

/** A company whose login is a real provider, on a port of its own, that knows these accounts. */
export async function startCompanyWithLogin(accounts, env) {
  const port = await freePort();
  const login = { issuer: `http://127.0.0.1:${port}`, clientId: 'app', clientSecret: 'secret' };
  const company = await startCompany({
    env: { OIDC_ISSUER: login.issuer, OIDC_CLIENT_ID: 'app', OIDC_CLIENT_SECRET: 'secret', ...env },
  });
  const redirectUri = `${company.url}/auth/callback`;
  const stopProvider = await startProvider({ ...login, redirectUri, accounts });
  return { ...company, stopProvider };
}
