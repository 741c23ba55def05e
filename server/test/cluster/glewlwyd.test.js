import { expect, test } from 'vitest';
import { createCaller } from '../caller.js';
import { beginLogin, followOnce } from '../companyLogin.js';
import { startCompany } from '../startCompany.js';
import { startGlewlwyd } from './glewlwyd.js';

const CLIENT = { id: 'workplace-companion', secret: 'a~long.secret_with-marks' };

async function startWithGlewlwyd(env) {
  const provider = await startGlewlwyd();
  const company = await startCompany({
    env: {
      OIDC_ISSUER: provider.issuer,
      OIDC_CLIENT_ID: CLIENT.id,
      OIDC_CLIENT_SECRET: CLIENT.secret,
      ...env,
    },
  });
  await provider.addClient({ ...CLIENT, redirectUri: `${company.url}/auth/callback` });
  await provider.addUser('ana', 'Ana@test.example');
  await provider.addUser('stranger', 'stranger@test.example');

  /** `edit` may change the provider's answer on its way back. */
  async function signIn(username, edit = () => {}) {
    const { startUrl, codeVerifier } = beginLogin(company.url);
    const atProvider = await followOnce(startUrl);
    const callback = new URL(await provider.authorize(atProvider, username));
    edit(callback.searchParams);
    const { code, error } = Object.fromEntries(new URL(await followOnce(callback)).searchParams);
    if (error) throw new Error(error, { cause: company.logs.at(-1).err?.stack });
    const { token } = await company.nobody.post('/auth/session', { code, codeVerifier });
    return createCaller(company.url, token).get('/me');
  }

  return { ...company, provider, signIn };
}

test('people sign in through glewlwyd, also just after it changes its key', async () => {
  const { ana, provider, signIn } = await startWithGlewlwyd({ OIDC_TRUST_EMAIL: 'true' });

  await expect(signIn('stranger')).rejects.toMatchObject({ code: 'not_enabled' });
  const me = await signIn('ana');
  expect(me).toMatchObject({ id: ana.id, authSubject: expect.any(String) });

  await provider.rotateKey();
  expect((await signIn('ana')).authSubject).toBe(me.authSubject);
});

test('a code of glewlwyd’s is no use in a second sign-in', async () => {
  const { signIn } = await startWithGlewlwyd({ OIDC_TRUST_EMAIL: 'true' });
  let code;
  await signIn('ana', (answer) => (code = answer.get('code')));

  await expect(signIn('stranger', (answer) => answer.set('code', code))).rejects.toThrow(
    'temporarily_unavailable',
  );
});

test('glewlwyd marks no email as verified, so without OIDC_TRUST_EMAIL nobody is matched', async () => {
  const { signIn } = await startWithGlewlwyd();

  await expect(signIn('ana')).rejects.toMatchObject({ code: 'not_enabled' });
});
