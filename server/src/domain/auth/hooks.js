import { HOUR } from '@companion/rules/common/durations';
import { forgetOldKeys } from '../../infra/idempotency.js';
import { forgetExpiredLogins } from './login.js';
import { forgetExpiredSessions } from './sessions.js';

export const jobs = [forgetExpiredLogins, forgetExpiredSessions, forgetOldKeys].map((work) => ({
  name: `auth.${work.name}`,
  everyMs: HOUR,
  run: (context) => context.transact(work),
}));
