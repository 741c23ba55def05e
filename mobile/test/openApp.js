import axios from 'axios';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createEmitter } from '../src/utils/emitter';

const sendForReal = axios.getAdapter('http');

function lostConnection(config) {
  return new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
}

/**
 * The app's real api, live, auth and stores, started afresh in Node against a real server.
 * Name the modules wanted, such as `stores/home`, in `modules`; their
 * exports are merged into the result. Pass an earlier app's `disk` to reopen the same phone.
 */
export async function openApp(
  company,
  person,
  { modules = [], disk = new Map(), online = true, ...device } = {},
) {
  vi.resetModules();
  const { phone } = await import('./device/current');
  const sockets = new Set();
  const requests = [];

  function openRealSocket(url) {
    const socket = new WebSocket(url);
    socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    sockets.add(socket);
    if (!phone.online) socket.terminate();
    return socket;
  }

  Object.assign(phone, {
    serverUrl: company.url,
    disk,
    online,
    isForeground: true,
    events: createEmitter(),
    openSocket: openRealSocket,
    ...device,
  });
  if (person) {
    const me = await person.get('/me');
    const clockOffset = Date.parse(me.serverTime) - Date.now();
    disk
      .set('token', person.token)
      .set(`profile/${company.url}`, JSON.stringify({ me, clockOffset }));
  }

  const app = {};
  for (const name of [
    'api/http',
    'live/connection',
    'stores/account',
    'stores/cache',
    'auth/session',
    ...modules,
  ]) {
    Object.assign(app, await import(/* @vite-ignore */ `../src/${name}.js`));
  }

  app.http.defaults.proxy = false;
  app.http.defaults.adapter = async (config) => {
    if (phone.isClosed) return new Promise(() => {});
    const request = `${config.method.toUpperCase()} ${config.url}`;
    requests.push(request);
    const fault = phone.online ? await phone.faultFor?.(request) : 'request';
    if (fault === 'request') throw lostConnection(config);
    const response = await sendForReal(config);
    if (phone.isClosed) return new Promise(() => {});
    if (fault === 'reply' || !phone.online) throw lostConnection(config);
    return response;
  };

  function dropSocket() {
    for (const socket of sockets) socket.terminate();
  }

  /** Ends the app as the system would: nothing more is written or sent. */
  function kill() {
    phone.isClosed = true;
    app.disconnect();
  }
  onTestFinished(kill);

  await app.restoreSession();
  return {
    ...app,
    disk,
    requests,
    /** `phone.faultFor = (request) => 'request' | 'reply'` loses one or the other. */
    phone,
    dropSocket,
    kill,
    status: () => app.useConnection.getState().status,
    setOnline(isOnline) {
      phone.online = isOnline;
      phone.events.emit('network', isOnline);
    },
    setForeground(isForeground) {
      phone.isForeground = isForeground;
      phone.events.emit('foreground', isForeground);
    },
  };
}
