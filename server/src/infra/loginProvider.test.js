import { expect, test } from 'vitest';
import { beginLogin, followOnce, logIn } from '../../test/companyLogin.js';
import { CLIENT, newKey, startCompanyWithScriptedLogin } from '../../test/scriptedLogin.js';

const DISCOVERY = '/.well-known/openid-configuration';
const FAILED = 'temporarily_unavailable';

/** `signed in`, or the code of whichever step refused. */
async function attempt({ url, nobody }) {
  const answer = await logIn(url);
  if (answer.error) return answer.error;
  return (await nobody.request('POST', '/auth/session', answer)).body.code ?? 'signed in';
}

test('an ID token for another client, sign-in, issuer or time is refused', async () => {
  const company = await startCompanyWithScriptedLogin();
  const faults = [
    { aud: 'another-app' },
    { nonce: 'another' },
    { nonce: undefined },
    { iss: 'https://other.example' },
    { exp: 1 },
  ];

  for (const claims of faults) {
    company.script.claims = claims;
    expect([claims, await attempt(company)]).toEqual([claims, FAILED]);
  }
  company.script.claims = {};
  expect(await attempt(company)).toBe('signed in');
});

test('a new key works at once, even under the old id, and an unpublished one never', async () => {
  const company = await startCompanyWithScriptedLogin();
  const { script } = company;
  const retired = script.key;
  expect(await attempt(company)).toBe('signed in');

  for (const key of [newKey('next'), newKey('next')]) {
    script.key = key;
    expect(await attempt(company)).toBe('signed in');
  }
  for (const key of [retired, newKey('next')]) {
    script.forgedKey = key;
    expect(await attempt(company)).toBe(FAILED);
  }
});

test('the provider’s answer cannot be played twice', async () => {
  const { url, nobody, requestsTo } = await startCompanyWithScriptedLogin();
  const callback = await followOnce(await followOnce(beginLogin(url).startUrl));

  expect(await followOnce(callback)).toContain('code=');
  await expect(nobody.get(callback.slice(url.length))).rejects.toMatchObject({
    code: 'login_expired',
  });
  expect(requestsTo('/token')).toHaveLength(1);
});

test('an email counts only when it is marked verified', async () => {
  const company = await startCompanyWithScriptedLogin();

  for (const verified of [false, 'false', undefined]) {
    company.script.claims = { email_verified: verified };
    expect(await attempt(company)).toBe('not_enabled');
  }
});

test('with Entra’s settings, people are known by oid and the secret goes in the body', async () => {
  const company = await startCompanyWithScriptedLogin({
    OIDC_SUBJECT_CLAIM: 'oid',
    OIDC_TRUST_EMAIL: 'true',
  });
  company.script.claims = { oid: 'object-1', email_verified: undefined };
  company.script.metadata = {
    token_endpoint_auth_methods_supported: ['client_secret_post', 'private_key_jwt'],
  };

  expect(await attempt(company)).toBe('signed in');

  expect((await company.ana.get('/me')).authSubject).toBe('object-1');
  expect(company.requestsTo('/token')).toMatchObject([
    { authorization: undefined, form: { client_id: CLIENT.id, client_secret: CLIENT.secret } },
  ]);
});

test('a provider that names no method gets the secret by Basic, the standard’s default', async () => {
  const company = await startCompanyWithScriptedLogin();
  await attempt(company);

  const [{ authorization, form }] = company.requestsTo('/token');
  expect(decodeURIComponent(atob(authorization.slice('Basic '.length)))).toBe(
    `${CLIENT.id}:${CLIENT.secret}`,
  );
  expect(form.client_secret).toBeUndefined();
});

test('a crowd signing in costs one discovery and one fetch of keys, and an outage is not remembered', async () => {
  const company = await startCompanyWithScriptedLogin();
  company.script.isDown = true;
  expect(await attempt(company)).toBe(FAILED);
  company.script.isDown = false;

  const outcomes = await Promise.all(Array.from({ length: 30 }, () => attempt(company)));

  expect(new Set(outcomes)).toEqual(new Set(['signed in']));
  expect(company.requestsTo(DISCOVERY)).toHaveLength(2);
  expect(company.requestsTo('/keys')).toHaveLength(1);
});
