import { MINUTE, SECOND } from '@companion/rules/common/durations';
import { compactVerify, createRemoteJWKSet } from 'jose';
import { LRUCache } from 'lru-cache';
import * as oidc from 'openid-client';

const TIMEOUT_SECONDS = 10;
const DISCOVERY_LIFETIME = 10 * MINUTE;

// The body comes first: Basic escapes `-`, `_` and `.`, and not every provider undoes that.
function sendingSecret(secret) {
  if (!secret) return oidc.None();
  return (provider, ...request) => {
    const takesBody =
      provider.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (takesBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(
      provider,
      ...request,
    );
  };
}

async function discover(login) {
  if (!login) throw new Error('OIDC_ISSUER is not set');
  const issuer = new URL(login.issuer);
  const provider = await oidc.discovery(
    issuer,
    login.clientId,
    undefined,
    sendingSecret(login.clientSecret),
    {
      execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
      timeout: TIMEOUT_SECONDS,
    },
  );
  const keys = createRemoteJWKSet(new URL(provider.serverMetadata().jwks_uri), {
    timeoutDuration: TIMEOUT_SECONDS * SECOND,
  });
  return { provider, keys };
}

// openid-client's own check would refuse a new key for a minute, and each refusal spends a code.
async function checkSignature(idToken, keys) {
  try {
    await compactVerify(idToken, keys);
  } catch {
    await keys.reload();
    await compactVerify(idToken, keys);
  }
}

/** The company's OpenID Connect provider. It is first contacted at a sign-in, not at start-up. */
export function connectLoginProvider({ login, publicUrl }) {
  const redirectUri = `${publicUrl}/auth/callback`;
  // Sign-ins that arrive together share one request, and a failure is not remembered.
  const discovery = new LRUCache({
    max: 1,
    ttl: DISCOVERY_LIFETIME,
    fetchMethod: () => discover(login),
  });
  const connect = () => discovery.fetch('provider');

  async function authorizationUrl({ state, nonce, verifier, forceLogin }) {
    const { provider } = await connect();
    return oidc.buildAuthorizationUrl(provider, {
      redirect_uri: redirectUri,
      scope: 'openid email profile',
      state,
      nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
      ...(forceLogin && { prompt: 'login' }),
    }).href;
  }

  async function identify(answer, { state, nonce, verifier }) {
    const { provider, keys } = await connect();
    const tokens = await oidc.authorizationCodeGrant(
      provider,
      new URL(`${redirectUri}?${new URLSearchParams(answer)}`),
      { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier },
    );
    await checkSignature(tokens.id_token, keys);
    let claims = tokens.claims();
    // The standard lets a provider keep the email out of the ID token.
    if (!claims.email && provider.serverMetadata().userinfo_endpoint) {
      claims = {
        ...(await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub)),
        ...claims,
      };
    }

    const subject = claims[login.subjectClaim];
    if (!subject) throw new Error(`The provider sent no "${login.subjectClaim}" claim`);
    const trusted = claims.email_verified === true || login.trustEmail;
    return { subject: String(subject), verifiedEmail: (trusted && claims.email) || null };
  }

  return { authorizationUrl, identify };
}
