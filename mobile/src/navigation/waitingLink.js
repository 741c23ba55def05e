import { APP_SCHEME } from '@companion/rules/auth/protocol';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { serverUrl } from '../device/platform';
import { onLive } from '../live/connection';
import { useAccount, whileSignedIn } from '../stores/account';
import { destinationOf } from './destinations';

// The router drops a link that is opened while signed out, such as a scanned door code.

const ROOTS = [`${APP_SCHEME}://`, `${serverUrl}/app/`];
let waiting = null;
let due = null;

function keep(url) {
  const root = ROOTS.find((prefix) => url?.startsWith(prefix));
  const link = root && `/${url.slice(root.length).replace(/^\/+/, '')}`;
  if (link && destinationOf(link).path !== '/') waiting = link;
}

function drop() {
  waiting = null;
}

/** Call once, before the router can replace the address. */
export function keepLinksUntilSignIn() {
  Linking.getInitialURL().then(keep);
  Linking.addEventListener('url', ({ url }) => {
    if (useAccount.getState().status !== 'signedIn') keep(url);
  });
  // The stored token may prove dead, so a link counts as opened only once the server has answered.
  onLive('resync', drop);
  whileSignedIn(() => (reason) => reason === 'signedOut' && drop());
  useAccount.subscribe(({ status }, before) => {
    if (status === 'signedIn' && before.status === 'signedOut') [due, waiting] = [waiting, null];
  });
}

export function openWaitingLink() {
  if (due) router.push(due);
  due = null;
}
