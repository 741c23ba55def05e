import { SECOND } from '@companion/rules/common/durations';
import { isOffline } from '../../live/connection';

const LONGEST_WAIT = 30 * SECOND;

/** Calls `again` after a failure, waiting longer each time. Offline it leaves that to `resync`. */
export function createRetry(again) {
  let failures = 0;
  let timer = null;

  function run() {
    timer = null;
    if (!isOffline()) again();
  }

  return {
    isWaiting: () => timer !== null,
    schedule() {
      const longest = Math.min(LONGEST_WAIT, SECOND * 2 ** failures++);
      timer ??= setTimeout(run, longest * (0.5 + Math.random() / 2));
    },
    reset() {
      clearTimeout(timer);
      timer = null;
      failures = 0;
    },
  };
}
