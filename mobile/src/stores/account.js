import { create } from 'zustand';

/** `status` is `starting`, `signedOut` or `signedIn`; `me` is the answer to `GET /me`. */
export const useAccount = create(() => ({ status: 'starting', me: null, clockOffset: 0 }));

const starters = [];
let stoppers = [];

export function useMe() {
  return useAccount((state) => state.me);
}

/** Milliseconds since 1970 by the server's clock, whatever the phone's says. */
export function serverNow() {
  return Date.now() + useAccount.getState().clockOffset;
}

/**
 * Runs `start(me)` for each account, from now if one is open. It may return `stop(reason)`, where
 * the reason is `signedOut`, or `expired` when the token died and the person may come back.
 */
export function whileSignedIn(start) {
  starters.push(start);
  const { status, me } = useAccount.getState();
  if (status === 'signedIn') stoppers.push(start(me));
}

export function openAccount(state) {
  useAccount.setState({ ...state, status: 'signedIn' });
  stoppers = starters.map((start) => start(state.me));
}

export async function closeAccount(reason) {
  // `me` stays until the next sign-in, for the screens that are still on their way out.
  useAccount.setState({ status: 'signedOut' });
  await Promise.allSettled(stoppers.splice(0).map(async (stop) => stop?.(reason)));
}

const unsentCounters = [];

/** Lets a store say how much would be lost by signing out. */
export function reportUnsent(count) {
  unsentCounters.push(count);
}

export function countUnsent() {
  return unsentCounters.reduce((sum, count) => sum + count(), 0);
}
