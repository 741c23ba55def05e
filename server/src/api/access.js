import { holdsAny } from '@companion/rules/people/roles';
import { createAuthenticator } from '../domain/auth/authenticator.js';
import { requireFlag } from '../domain/office/flags.js';
import { createContext } from '../infra/context.js';
import { Refusal, forbidden } from '../infra/refusal.js';

function bearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Checks each route's `roles` and `flag` before its body is read. */
export function guardRoutes(app, services) {
  const authenticate = services.part(createAuthenticator);

  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request) => {
    const { roles, flag } = request.routeOptions.config;
    if (roles === null) return;

    const token = bearerToken(request);
    request.actor = token && (await authenticate(token));
    if (!request.actor) throw new Refusal(401, 'signed_out', 'Sign in to continue');
    if (!holdsAny(request.actor, roles))
      throw forbidden('missing_role', 'Your role does not allow this');
    if (flag) await requireFlag(createContext(services), flag);
  });
}
