import { fetchNotifications, savePushToken } from '../api/notifications';
import { newId } from '../device/ids';
import { platformName } from '../device/platform';
import { createLocalPushService } from '../device/pushService';
import { onLive } from '../live/connection';
import { whileSignedIn } from './account';
import { readCache, writeCache } from './cache';
import { createQuery } from './createQuery';

export const inboxQuery = createQuery({
  name: 'inbox',
  fetch: fetchNotifications,
  refetchOn: { 'notification.new': true, 'notification.changed': true },
});

/** `receive` takes `{ id, module, title, body, link }`. */
export const pushService = createLocalPushService((token) => savePushToken(token, platformName));

async function registerOnce() {
  if (readCache('pushToken')) return;
  const token = `local:${newId()}`;
  // A failure is tried again at the next reconnect.
  await pushService.register(token).then(
    () => writeCache('pushToken', token),
    () => {},
  );
}

const silencers = [];

/** Lets an area hold back the banner for something that is already on screen. */
export function silenceNotifications(isOnScreen) {
  silencers.push(isOnScreen);
}

onLive('notification.new', (notification) => {
  if (!silencers.some((isOnScreen) => isOnScreen(notification))) pushService.receive(notification);
});
whileSignedIn(() => onLive('resync', registerOnce));
