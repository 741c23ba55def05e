import { holdsAny } from '@companion/rules/people/roles';
import { fastifyCookie } from '@fastify/cookie';
import { createAuthenticator } from '../domain/auth/authenticator.js';
import { findCookieHolder } from '../domain/media/cookie.js';
import { requireFlag } from '../domain/office/flags.js';
import { createContext } from '../infra/context.js';
import { Refusal, forbidden } from '../infra/refusal.js';

export const MEDIA_COOKIE = 'companion_media';

export function bearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Checks each route's `roles` and `flag` before its body is read. */
export function guardRoutes(app, services) {
  const authenticate = services.part(createAuthenticator);

  function identify(request) {
    const token = bearerToken(request);
    if (token) return authenticate(token);
    const cookie =
      request.routeOptions.config.takesMediaCookie &&
      fastifyCookie.parse(request.headers.cookie ?? '')[MEDIA_COOKIE];
    return cookie && findCookieHolder(createContext(services), cookie);
  }

  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request) => {
    const { roles, flag } = request.routeOptions.config;
    if (roles === null) return;

    request.actor = await identify(request);
    if (!request.actor) throw new Refusal(401, 'signed_out', 'Sign in to continue');
    if (!holdsAny(request.actor, roles))
      throw forbidden('missing_role', 'Your role does not allow this');
    if (flag) await requireFlag(createContext(services), flag);
  });
}
