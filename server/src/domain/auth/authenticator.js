import { MINUTE } from '@companion/rules/common/durations';
import { LRUCache } from 'lru-cache';
import { createContext } from '../../infra/context.js';
import { digest } from '../../infra/ids.js';
import { ACCESS_CHANGED } from '../people/accounts.js';
import { resumeSession } from './sessions.js';

const REMEMBERED_FOR = 5 * MINUTE;

/** Turns a token into its actor, from memory when it can. Revoking reaches it as a signal. */
export function createAuthenticator(services) {
  const known = new LRUCache({ max: 100_000 });
  let changeCount = 0;

  services.bus.onSignal(ACCESS_CHANGED, (employeeIds) => {
    changeCount += 1;
    const changed = new Set(employeeIds);
    for (const [tokenHash, { actor }] of [...known]) {
      if (changed.has(actor.id)) known.delete(tokenHash);
    }
  });

  return async function authenticate(token) {
    const tokenHash = digest(token);
    const now = services.clock.now();
    const remembered = known.get(tokenHash);
    if (remembered && Math.abs(now - remembered.at) < REMEMBERED_FOR) return remembered.actor;

    const changesBefore = changeCount;
    const actor = await resumeSession(createContext(services), tokenHash);
    // Access changed during the look-up, so the answer may already be out of date.
    if (changeCount !== changesBefore) return authenticate(token);
    if (actor) known.set(tokenHash, { actor, at: now });
    return actor;
  };
}
