import { setTimeout } from 'node:timers/promises';

export const CLOSE_RESTARTING = 1012;

const STEP_MS = 50;
const SOCKETS_A_STEP = 25;
const MOST_STEPS = 80;

/** This server's open sockets, signed in or not. */
export function createSockets() {
  const listeners = new Set();

  /** Closes them a few at a time, since each app reconnects and fetches again straight away. */
  async function dismiss() {
    const waiting = [...listeners];
    const share = Math.max(SOCKETS_A_STEP, Math.ceil(waiting.length / MOST_STEPS));
    while (waiting.length > 0) {
      for (const { socket } of waiting.splice(0, share)) socket.close(CLOSE_RESTARTING);
      await setTimeout(STEP_MS);
    }
  }

  return { listeners, dismiss };
}
