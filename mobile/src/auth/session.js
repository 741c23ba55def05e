import { checkHealth, createSession, deleteSession, fetchMe } from '../api/account';
import { httpEvents, setBearerToken } from '../api/http';
import { openCompanyLogin } from '../device/companyLogin';
import { onForegroundChange, onNetworkChange } from '../device/lifecycle';
import { serverUrl } from '../device/platform';
import { discardSavedFiles } from '../device/saveFile';
import { secrets } from '../device/secrets';
import { storage } from '../device/storage';
import { t } from '../i18n/translate';
import {
  cameToForeground,
  connect,
  disconnect,
  networkChanged,
  onLive,
  probe,
} from '../live/connection';
import { closeAccount, openAccount, useAccount } from '../stores/account';
import { flushCache, openCache, wipeCache } from '../stores/cache';

const TOKEN = 'token';
// Kept apart from the cache, which may drop entries: starting offline depends on it.
const PROFILE = `profile/${serverUrl}`;
const FORCE_LOGIN = 'forceLogin';
const UNREVOKED_TOKEN = 'unrevokedToken';

let token = null;
let profileRequests = 0;

async function fetchProfile() {
  const sentAt = Date.now();
  const me = await fetchMe();
  return { me, clockOffset: Math.round(Date.parse(me.serverTime) - (sentAt + Date.now()) / 2) };
}

function saveProfile({ me, clockOffset }) {
  return storage.set(PROFILE, JSON.stringify({ me, clockOffset })).catch(() => {});
}

/** Shows a change that the server has confirmed, ahead of the next `/me`. */
export function updateMe(changes) {
  useAccount.setState(({ me }) => ({ me: { ...me, ...changes } }));
  saveProfile(useAccount.getState());
}

async function refreshProfile() {
  const request = ++profileRequests;
  const profile = await fetchProfile().catch(() => undefined);
  if (!profile || request !== profileRequests) return;
  useAccount.setState(profile);
  await saveProfile(profile);
}

async function enter(sessionToken, profile) {
  token = sessionToken;
  setBearerToken(token);
  await openCache(profile.me.id);
  connect(token);
  openAccount(profile);
}

async function leave(reason) {
  if (!token) return;
  token = null;
  profileRequests += 1;
  disconnect();
  setBearerToken(null);
  await Promise.all([
    wipeCache(),
    secrets.remove(TOKEN),
    storage.remove(PROFILE),
    closeAccount(reason),
  ]);
  discardSavedFiles();
}

// Signing out offline cannot end the token, so it is kept until the server can be told.
async function revokeOldToken() {
  const old = await secrets.get(UNREVOKED_TOKEN);
  const isDead =
    old &&
    (await deleteSession(old).then(
      () => true,
      ({ status }) => status === 401,
    ));
  if (isDead) await secrets.remove(UNREVOKED_TOKEN);
}

/** Opens the last account from the phone's own storage; no network is needed. */
export async function restoreSession() {
  const [stored, profile] = await Promise.all([
    secrets.get(TOKEN),
    storage.get(PROFILE).then(JSON.parse),
  ]).catch(() => []);
  if (stored && profile) await enter(stored, profile);
  else await Promise.all([wipeCache(), closeAccount()]);
  revokeOldToken();
}

/** Throws an error whose message is for the sign-in screen. */
export async function signIn() {
  await checkHealth();
  const answer = await openCompanyLogin({ forceLogin: Boolean(await storage.get(FORCE_LOGIN)) });
  if (!answer) return;
  // Until this works, the provider must not offer the same account again without asking.
  await storage.set(FORCE_LOGIN, 'yes');
  if (answer.error)
    throw new Error(t(answer.error === 'access_denied' ? 'signIn.denied' : 'signIn.providerDown'));

  const session = await createSession(answer);
  setBearerToken(session.token);
  const profile = await fetchProfile();
  await Promise.all([
    secrets.set(TOKEN, session.token),
    saveProfile(profile),
    storage.remove(FORCE_LOGIN),
  ]);
  await enter(session.token, profile);
  revokeOldToken();
}

export async function signOut() {
  await Promise.allSettled([secrets.set(UNREVOKED_TOKEN, token), storage.set(FORCE_LOGIN, 'yes')]);
  await leave('signedOut');
  await revokeOldToken();
}

onLive('resync', refreshProfile);
onLive('me.changed', refreshProfile);
onLive('flag.changed', ({ key, enabled }) =>
  updateMe({ flags: { ...useAccount.getState().me.flags, [key]: enabled } }),
);
onLive('signedOut', () => leave('expired'));
httpEvents.on('unauthorized', () => leave('expired'));
httpEvents.on('unreachable', probe);
onNetworkChange(networkChanged);
onForegroundChange((isForeground) => (isForeground ? cameToForeground() : flushCache()));
