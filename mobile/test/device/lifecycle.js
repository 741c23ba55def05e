import { phone } from './current';

export function isForeground() {
  return phone.isForeground;
}

export function onForegroundChange(listener) {
  return phone.events.on('foreground', listener);
}

export function onNetworkChange(listener) {
  return phone.events.on('network', listener);
}
