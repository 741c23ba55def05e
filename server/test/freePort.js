import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Below the range that the system hands to outgoing connections, so a restart gets it back. */
export function freePort() {
  const port = Array.from({ length: 20 }, () => randomInt(10_000, 32_000));
  return getPort({ host: '127.0.0.1', port });
}
