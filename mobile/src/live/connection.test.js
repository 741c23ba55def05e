import { afterEach, expect, test, vi } from 'vitest';
import { createFakeSocket } from '../../test/fakeSocket';
import { openApp } from '../../test/openApp';

afterEach(() => vi.useRealTimers());

async function connectedApp() {
  const socket = createFakeSocket();
  const app = await openApp({ url: 'http://127.0.0.1' }, null, {
    openSocket: socket.openSocket,
    faultFor: () => new Promise(() => {}),
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  app.connect('token');
  await vi.advanceTimersByTimeAsync(0);
  return { app, socket };
}

test('a socket that goes silent is noticed by the heartbeat and replaced', async () => {
  const { app, socket } = await connectedApp();
  await vi.advanceTimersByTimeAsync(25_000);
  expect([app.status(), socket.opened[0].sent]).toEqual(['online', ['auth', 'ping']]);

  socket.answers = false;
  await vi.advanceTimersByTimeAsync(33_000);
  expect(app.status()).toBe('offline');

  socket.answers = true;
  await vi.advanceTimersByTimeAsync(500);
  expect([app.status(), socket.opened.length]).toEqual(['online', 2]);
});

test('retries wait longer each time, up to 30 seconds, and not at all once the network is back', async () => {
  const { app, socket } = await connectedApp();
  socket.answers = false;

  for (const longest of [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const attempts = socket.opened.length;
    socket.drop();
    await vi.advanceTimersByTimeAsync(longest / 2 - 1);
    expect(socket.opened).toHaveLength(attempts);
    await vi.advanceTimersToNextTimerAsync();
    expect(socket.opened).toHaveLength(attempts + 1);
  }

  socket.drop();
  socket.answers = true;
  app.setOnline(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(app.status()).toBe('online');
});

test('returning to the foreground asks the stores to catch up', async () => {
  const { app } = await connectedApp();
  const resync = vi.fn();
  app.onLive('resync', resync);

  app.setForeground(true);

  expect(resync).toHaveBeenCalledOnce();
});
