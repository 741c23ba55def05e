import { phone } from './current';

export function openSocket(url) {
  return phone.openSocket(url);
}
