import { expect, test } from 'vitest';
import { createSockets } from './sockets.js';

test('sockets are dismissed a few at a time, so that their apps do not all return at once', async () => {
  const { listeners, dismiss } = createSockets();
  let closed = 0;
  for (let count = 0; count < 200; count += 1) {
    listeners.add({ socket: { close: () => (closed += 1) } });
  }

  const dismissed = dismiss();
  expect(closed).toBe(25);

  await dismissed;
  expect(closed).toBe(200);
});
