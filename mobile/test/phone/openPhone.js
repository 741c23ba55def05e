import { cleanup, configure } from '@testing-library/react-native';
import axios from 'axios';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { http } from '../../src/api/http';
import { serverUrl } from '../../src/device/platform';
import { secrets } from '../../src/device/secrets';
import { storage } from '../../src/device/storage';
import { disconnect } from '../../src/live/connection';
import { closeAccount, useAccount } from '../../src/stores/account';
import { wipeCache } from '../../src/stores/cache';

const TOKENS = JSON.parse(process.env.DEMO_TOKENS);
let unanswered = 0;

configure({ asyncUtilTimeout: 30_000 });
const send = axios.getAdapter('http');
http.defaults.adapter = (config) => {
  unanswered += 1;
  return send(config).finally(() => (unanswered -= 1));
};

/** Calls the demo server as one of its people. Daniel holds every role. */
export function apiAs(key) {
  const api = axios.create({
    baseURL: serverUrl,
    adapter: 'http',
    headers: { Authorization: `Bearer ${TOKENS[key]}` },
  });
  api.interceptors.response.use(({ data }) => data);
  return api;
}

/** Waits until the screen has its data. */
export function settle() {
  return waitFor(() => {
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(unanswered).toBe(0);
  });
}

/** Mounts the whole app at a path, signed in to the demo as `key`, or signed out with null. */
export async function openPhone(key, path = '/') {
  if (key) {
    const me = await apiAs(key).get('/me');
    await secrets.set('token', TOKENS[key]);
    await storage.set(
      `profile/${serverUrl}`,
      JSON.stringify({ me, clockOffset: Date.parse(me.serverTime) - Date.now() }),
    );
  }
  const app = renderRouter('./app', { initialUrl: path });
  // The router's helper fakes the timers, which a real server cannot follow.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  await screen.findAllByRole('heading');
  await settle();
  return app;
}

let errors;
beforeEach(() => {
  errors = [];
  for (const level of ['debug', 'warn']) jest.spyOn(console, level).mockImplementation(() => {});
  // Answers from a real server arrive outside `act` by their nature.
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => /\bact\(/.test(parts[0]) || errors.push(parts));
});

afterEach(async () => {
  cleanup();
  disconnect();
  await Promise.all([closeAccount('signedOut'), wipeCache(), secrets.remove('token')]);
  useAccount.setState({ status: 'starting' });
  expect(errors).toEqual([]);
});
