import * as oidc from 'openid-client';

const TIMEOUT_SECONDS = 10;

/** The company's OpenID Connect provider. It is first contacted at a sign-in, not at start-up. */
export function connectLoginProvider({ login, publicUrl }) {
  const redirectUri = `${publicUrl}/auth/callback`;

  // Discovery is repeated at each sign-in, so a provider's outage or new keys need no restart.
  async function discover() {
    if (!login) throw new Error('OIDC_ISSUER is not set');
    const issuer = new URL(login.issuer);
    const { clientId, clientSecret } = login;
    const authentication = clientSecret ? oidc.ClientSecretBasic(clientSecret) : oidc.None();
    const execute = [oidc.enableNonRepudiationChecks];
    if (issuer.protocol === 'http:') execute.push(oidc.allowInsecureRequests);
    return oidc.discovery(issuer, clientId, undefined, authentication, {
      execute,
      timeout: TIMEOUT_SECONDS,
    });
  }

  async function authorizationUrl({ state, nonce, verifier, forceLogin }) {
    return oidc.buildAuthorizationUrl(await discover(), {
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
    const provider = await discover();
    const tokens = await oidc.authorizationCodeGrant(
      provider,
      new URL(`${redirectUri}?${new URLSearchParams(answer)}`),
      { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier },
    );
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
