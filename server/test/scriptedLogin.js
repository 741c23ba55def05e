import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { onTestFinished } from 'vitest';
import { startCompany } from './startCompany.js';

export const CLIENT = { id: 'app-1', secret: 'a~b.c_d-e' };

export function newKey(kid = randomUUID()) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return { kid, privateKey, jwk: { ...publicKey.export({ format: 'jwk' }), kid } };
}

/**
 * A company whose login signs Ana in without asking, and misbehaves as a real provider will not.
 * A test changes `script`: the published `key`, a `forgedKey`, `claims`, `metadata` or `isDown`.
 */
export async function startCompanyWithScriptedLogin(env) {
  const script = { key: newKey(), claims: {}, metadata: {} };
  const requests = [];

  function idToken(nonce) {
    const { kid, privateKey } = script.forgedKey ?? script.key;
    const iat = Math.floor(Date.now() / 1000);
    const standard = { iss: issuer, aud: CLIENT.id, iat, exp: iat + 600, nonce };
    const ana = { sub: 'ana-1', email: 'ana@test.example', email_verified: true };
    return new SignJWT({ ...standard, ...ana, ...script.claims })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(privateKey);
  }

  const documents = {
    '/.well-known/openid-configuration': () => ({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      jwks_uri: `${issuer}/keys`,
      ...script.metadata,
    }),
    '/keys': () => ({ keys: [script.key.jwk] }),
    '/token': async ({ code }) => ({
      token_type: 'Bearer',
      access_token: 'unused',
      id_token: await idToken(code),
    }),
  };

  const provider = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, issuer);
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    requests.push({ pathname, form, authorization: request.headers.authorization });
    if (script.isDown) return response.writeHead(503).end();
    if (pathname === '/authorize') {
      // The nonce doubles as the code, so that nothing has to be remembered.
      const { nonce: code, state, redirect_uri: back } = Object.fromEntries(searchParams);
      return response
        .writeHead(302, { location: `${back}?${new URLSearchParams({ code, state })}` })
        .end();
    }
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(await documents[pathname](form)));
  });
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => provider.close().closeAllConnections());
  const issuer = `http://127.0.0.1:${provider.address().port}`;

  const company = await startCompany({
    env: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT.id,
      OIDC_CLIENT_SECRET: CLIENT.secret,
      ...env,
    },
  });
  return {
    ...company,
    script,
    requestsTo: (path) => requests.filter(({ pathname }) => pathname === path),
  };
}
