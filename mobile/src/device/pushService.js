import { createEmitter } from '../utils/emitter';

/**
 * The seam for a push vendor. This local version needs none: what the socket brings is given to
 * `receive`, logged, and fired as an in-app notification. `saveToken` stores a token on the server.
 */
export function createLocalPushService(saveToken) {
  const received = createEmitter();
  return {
    register: (token) => saveToken(token),
    onReceive: (handler) => received.on('notification', handler),
    receive(notification) {
      console.debug(`Notification from ${notification.module}`);
      received.emit('notification', notification);
    },
    /** Takes back those on show for which `matches(notification)` holds. */
    withdraw: (matches) => received.emit('withdrawal', matches),
    onWithdraw: (handler) => received.on('withdrawal', handler),
  };
}
