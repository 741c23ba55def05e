import { digest } from '../../infra/ids.js';
import { resumeSession } from '../auth/sessions.js';

/**
 * A browser's players send no bearer header, so they get a cookie. It is derived from the token
 * and cannot be turned back into it, and it ends with the token's session.
 */
export async function issueMediaCookie(context, token) {
  const cookie = digest(`media ${token}`);
  await context.transact(({ db, actor }) =>
    db
      .insertInto('mediaCookies')
      .values({ id: digest(cookie), sessionId: actor.sessionId })
      .onConflict((clash) => clash.doNothing())
      .returning('sessionId')
      .execute(),
  );
  return cookie;
}

export async function findCookieHolder(context, cookie) {
  const session = await context.db
    .selectFrom('mediaCookies')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select('tokenHash')
    .where('mediaCookies.id', '=', digest(cookie))
    .executeTakeFirst();
  return session && resumeSession(context, session.tokenHash);
}
