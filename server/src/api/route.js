import { z } from 'zod';
import { createContext } from '../infra/context.js';
import { digest } from '../infra/ids.js';
import { invalid } from '../infra/refusal.js';
import { refusal } from './shapes/common.js';

/** For `roles`: any signed-in account, shared devices included. */
export const ANY_ACCOUNT = ['employee', 'guard'];

/** For `roles`: no sign-in. */
export const PUBLIC = null;

const MAX_KEY_LENGTH = 200;

function idempotencyOf({ headers, actor, method, url, body }) {
  const key = headers['idempotency-key'];
  if (!key || !actor || method === 'GET') return null;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid('bad_input', `Idempotency-Key can be up to ${MAX_KEY_LENGTH} characters`);
  }
  return { key, fingerprint: digest(JSON.stringify([method, url, body])) };
}

function pathParameters(path, given) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  if (names.length === 0) return undefined;
  return z.object({ ...Object.fromEntries(names.map((name) => [name, z.string()])), ...given });
}

function sendFile(reply, { name, type, content }) {
  const fileName = name.replace(/[^\w.-]+/g, '-');
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}

/**
 * Declares a route, such as `route('POST /rooms/:id', options, handler)`.
 * - `roles`: who may call, any one being enough; employees unless stated. `flag`: a feature flag.
 * - `params` (shapes by name; strings unless stated), `query`, `body`: what it takes.
 * - `returns`: the reply's schema, which drops every field it does not name. Without one the
 *   reply is 204, or with `download` the handler returns `{ name, type, content }`.
 * - Anything else goes to Fastify as it is.
 */
export function route(methodAndPath, options, handler) {
  const {
    summary,
    roles = ['employee'],
    flag,
    params,
    query,
    body,
    returns,
    download,
    ...rest
  } = options;
  const { status = returns || download ? 200 : 204, schema, config, ...fastifyOptions } = rest;
  const [method, url] = methodAndPath.split(' ');
  const parts = { params: pathParameters(url, params), querystring: query, body };

  return {
    ...fastifyOptions,
    method,
    url,
    config: { roles, flag, ...config },
    schema: {
      summary,
      description: roles
        ? `Roles: ${roles.join(', ')}.${flag ? ` Flag: ${flag}.` : ''}`
        : 'No sign-in.',
      ...(roles ? {} : { security: [] }),
      ...Object.fromEntries(Object.entries(parts).filter(([, part]) => part)),
      response: { [status]: returns ?? z.unknown(), '4xx': refusal },
      ...schema,
    },
    async handler(request, reply) {
      const { actor, server } = request;
      const context = createContext(server.services, {
        actor,
        idempotency: idempotencyOf(request),
      });
      reply.code(status);
      const result = await handler({
        context,
        params: request.params,
        query: request.query,
        body: request.body,
        request,
        reply,
      });
      if (download) return sendFile(reply, result);
      return returns || reply.sent ? result : reply.send();
    },
  };
}
