import { CLOSE_SIGNED_OUT } from '@companion/rules/auth/protocol';
import { SECOND } from '@companion/rules/common/durations';
import websocket from '@fastify/websocket';
import { createAuthenticator } from '../domain/auth/authenticator.js';
import { ACCESS_CHANGED } from '../domain/people/accounts.js';
import { createHub } from '../infra/live/hub.js';
import { CLOSE_RESTARTING, createSockets } from './sockets.js';

const AUTH_DEADLINE = 10 * SECOND;
const SWEEP_EVERY = 30 * SECOND;
const MAX_FRAME_BYTES = 1024;
const MAX_SOCKETS_PER_PERSON = 20;
const CLOSE_BAD_FRAME = 1008;
const CLOSE_TRY_LATER = 1013;

function parseFrame(bytes) {
  try {
    return JSON.parse(bytes);
  } catch {
    return undefined;
  }
}

/** `/live`: signs a socket in with its first frame, and keeps it only while its token lives. */
export async function serveLive(app, { services }) {
  const authenticate = services.part(createAuthenticator);
  const hub = createHub(services.bus);
  const { listeners } = services.part(createSockets);

  async function admit(listener) {
    const { socket } = listener;
    let actor;
    try {
      actor = await authenticate(listener.token);
    } catch (error) {
      services.log.error({ err: error }, 'could not check a socket');
      return socket.close(CLOSE_TRY_LATER);
    }
    if (socket.readyState !== socket.OPEN || (actor && actor === listener.actor)) return;
    if (!actor) return socket.close(CLOSE_SIGNED_OUT, 'signed_out');

    if (listener.actor) hub.remove(listener);
    else socket.send('{"type":"ready"}');
    listener.actor = actor;
    hub.add(listener);
    const own = hub.listenersOf(actor.id);
    if (own.length > MAX_SOCKETS_PER_PERSON)
      own[0].socket.close(CLOSE_TRY_LATER, 'too_many_sockets');
  }

  function accept(socket, request) {
    const listener = { socket, stream: request.raw.socket, token: null, actor: null, alive: true };
    const deadline = setTimeout(() => socket.close(CLOSE_BAD_FRAME, 'no_auth'), AUTH_DEADLINE);
    listeners.add(listener);
    if (services.isStopping) socket.close(CLOSE_RESTARTING);

    socket.on('pong', () => (listener.alive = true));
    socket.on('message', (bytes) => {
      const frame = parseFrame(bytes);
      // A browser cannot see protocol pings, so the app has its own.
      if (listener.token) return frame?.type === 'ping' && socket.send('{"type":"pong"}');
      if (frame?.type !== 'auth' || typeof frame.token !== 'string' || !frame.token) {
        return socket.close(CLOSE_BAD_FRAME, 'auth_expected');
      }
      clearTimeout(deadline);
      listener.token = frame.token;
      admit(listener);
    });
    socket.on('close', () => {
      clearTimeout(deadline);
      listeners.delete(listener);
      if (listener.actor) hub.remove(listener);
    });
  }

  function sweep() {
    for (const listener of listeners) {
      if (!listener.alive) listener.socket.terminate();
      else if (listener.actor) admit(listener);
      listener.alive = false;
      listener.socket.ping();
    }
  }

  services.bus.onSignal(ACCESS_CHANGED, (ids) => ids.flatMap(hub.listenersOf).forEach(admit));
  const timer = setInterval(sweep, SWEEP_EVERY).unref();

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, clientTracking: false },
    errorHandler: (_error, socket) => socket.terminate(),
    preClose(done) {
      clearInterval(timer);
      for (const { socket } of listeners) socket.terminate();
      done();
    },
  });
  app.get('/live', { websocket: true, schema: { hide: true } }, accept);
}
