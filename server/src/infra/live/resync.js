import { toEveryone } from './audience.js';

/** Tells this server's sockets that events may have been lost. */
export function askToResync(bus) {
  bus.deliver([{ audience: toEveryone, event: { type: 'resync', data: {} } }]);
}
