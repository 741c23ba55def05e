import { MINUTE, SECOND, after } from '@companion/rules/common/durations';
import { digest, newSecret } from '../../infra/ids.js';
import { invalid } from '../../infra/refusal.js';

const LOGIN_LIFETIME = 15 * MINUTE;
const CODE_LIFETIME = 60 * SECOND;

function backToApp({ returnUrl, appState }, answer) {
  const url = new URL(returnUrl);
  for (const [name, value] of Object.entries({ ...answer, state: appState })) {
    url.searchParams.set(name, value);
  }
  return url.href;
}

function providerFailed({ services }, login, error) {
  services.log.warn({ err: error }, 'the company login failed');
  const denied = error.error === 'access_denied';
  return backToApp(login, { error: denied ? 'access_denied' : 'temporarily_unavailable' });
}

/** Step 1: the app's browser arrives, and is sent on to the provider. Returns where to go. */
export async function startLogin(context, { forceLogin, ...fromApp }) {
  const { config, loginProvider } = context.services;
  if (!config.returnUrls.includes(fromApp.returnUrl)) {
    throw invalid('return_url_not_allowed', 'This return address is not in APP_RETURN_URLS');
  }

  const state = newSecret();
  const login = { ...fromApp, verifier: newSecret(), nonce: newSecret() };
  let url;
  try {
    url = await loginProvider.authorizationUrl({ ...login, state, forceLogin });
  } catch (error) {
    return providerFailed(context, login, error);
  }
  await context.transact(({ db, now }) =>
    db
      .insertInto('logins')
      .values({ ...login, id: digest(state), expiresAt: after(now, LOGIN_LIFETIME) })
      .execute(),
  );
  return url;
}

/** Deleting is what makes a state or a code single-use, across servers too. */
export function takeOnce(context, table, secret) {
  return context.transact(({ db, now }) =>
    db
      .deleteFrom(table)
      .where('id', '=', digest(secret))
      .where('expiresAt', '>', now)
      .returningAll()
      .executeTakeFirst(),
  );
}

/** Step 2: the provider answers, and the app gets a code of ours. Returns where to go. */
export async function finishLogin(context, answer) {
  const login = await takeOnce(context, 'logins', answer.state);
  if (!login) throw invalid('login_expired', 'This sign-in has expired. Start again from the app.');

  let identity;
  try {
    identity = await context.services.loginProvider.identify(answer, {
      ...login,
      state: answer.state,
    });
  } catch (error) {
    return providerFailed(context, login, error);
  }
  const code = newSecret();
  await context.transact(({ db, now }) =>
    db
      .insertInto('loginCodes')
      .values({
        ...identity,
        id: digest(code),
        appChallenge: login.appChallenge,
        expiresAt: after(now, CODE_LIFETIME),
      })
      .execute(),
  );
  return backToApp(login, { code });
}

export async function forgetExpiredLogins({ db, now }) {
  for (const table of ['logins', 'loginCodes']) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
