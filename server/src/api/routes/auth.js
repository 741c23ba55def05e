import { z } from 'zod';
import { finishLogin, startLogin } from '../../domain/auth/login.js';
import { endSession } from '../../domain/auth/sessions.js';
import { signIn } from '../../domain/auth/signIn.js';
import { ANY_ACCOUNT, PUBLIC, route } from '../route.js';

const opaque = z.string().min(1).max(512);

// What a browser and React Native's two HTTP clients call themselves. It only labels a session.
const PLATFORMS = { browser: /^Mozilla/, android: /^okhttp/, ios: /CFNetwork/ };

function platformOf({ headers }) {
  return Object.keys(PLATFORMS).find((name) => PLATFORMS[name].test(headers['user-agent']));
}

export const routes = [
  route(
    'GET /auth/start',
    {
      summary: 'Open the company login in a browser; takes OAuth’s parameters',
      roles: PUBLIC,
      status: 302,
      query: z.object({
        redirect_uri: z.string(),
        state: opaque,
        code_challenge: z.base64url().length(43),
        code_challenge_method: z.literal('S256'),
        prompt: z.literal('login').optional(),
      }),
    },
    async ({ context, query, reply }) =>
      reply.redirect(
        await startLogin(context, {
          returnUrl: query.redirect_uri,
          appState: query.state,
          appChallenge: query.code_challenge,
          forceLogin: query.prompt === 'login',
        }),
      ),
  ),
  route(
    'GET /auth/callback',
    {
      summary: 'Where the provider returns',
      roles: PUBLIC,
      status: 302,
      query: z.object({ state: opaque }).catchall(z.string()),
    },
    async ({ context, query, reply }) => reply.redirect(await finishLogin(context, query)),
  ),
  route(
    'POST /auth/session',
    {
      summary: 'Trade a sign-in code for a token',
      roles: PUBLIC,
      body: z.object({ code: opaque, codeVerifier: opaque }),
      returns: z.object({ token: z.string() }),
    },
    ({ context, body, request }) => signIn(context, body, platformOf(request)),
  ),
  route('DELETE /auth/session', { summary: 'Sign out', roles: ANY_ACCOUNT }, ({ context }) =>
    endSession(context),
  ),
];
