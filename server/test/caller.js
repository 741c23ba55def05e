import { once } from 'node:events';
import { WebSocket } from 'ws';

const EVENT_DEADLINE_MS = 10_000;

async function listen(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const unread = [];
  socket.on('message', (bytes) => unread.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.on('close', resolve));

  /** Waits for the oldest unread event of this type, and returns its data. */
  async function next(type) {
    const signal = AbortSignal.timeout(EVENT_DEADLINE_MS);
    while (!unread.some((event) => event.type === type)) {
      await once(socket, 'message', { signal }).catch(() => {
        throw new Error(`No ${type} event came; heard ${unread.map((event) => event.type)}`);
      });
    }
    return unread.splice(
      unread.findIndex((event) => event.type === type),
      1,
    )[0].data;
  }

  /** Every unread event sent so far. A round trip first, so that silence proves something. */
  async function drain() {
    socket.send(JSON.stringify({ type: 'ping' }));
    await next('pong');
    return unread.splice(0);
  }

  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await next('ready');
  return { next, drain, closed, close: () => socket.close() };
}

/**
 * Calls a server over real HTTP. `get`, `post`, `put`, `patch` and `delete` return the body, and
 * throw `{ status, code, message }` for a refusal; `request` returns the whole answer.
 */
export function createCaller(url, token) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}${path}`, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const hasJson = response.headers.get('content-type')?.includes('json');
    const answer = await (hasJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: answer };
  }

  const shortcut = (method) => async (path, body, headers) => {
    const answer = await request(method, path, body, headers);
    if (answer.status < 400) return answer.body;
    throw Object.assign(new Error(answer.body.message), answer.body, { status: answer.status });
  };

  return {
    url,
    token,
    request,
    get: shortcut('GET'),
    post: shortcut('POST'),
    put: shortcut('PUT'),
    patch: shortcut('PATCH'),
    delete: shortcut('DELETE'),
    listen: () => listen(url, token),
  };
}
