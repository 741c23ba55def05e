import { digest } from '../../infra/ids.js';
import { forbidden, invalid } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { takeOnce } from './login.js';
import { startSession } from './sessions.js';

async function matchEmployee(tx, { subject, verifiedEmail }) {
  await tx.lock(`subject:${subject}`);
  const known = await tx.db
    .selectFrom('employees')
    .select(['id', 'active'])
    .where('authSubject', '=', subject)
    .executeTakeFirst();
  if (known || !verifiedEmail) return known;

  const bound = await tx.db
    .updateTable('employees')
    .set({ authSubject: subject })
    .where('email', '=', verifiedEmail.toLowerCase())
    .where('authSubject', 'is', null)
    .where('active', '=', true)
    .returning(['id', 'active'])
    .executeTakeFirst();
  if (bound) await audit({ ...tx, actor: bound }, 'subject.bound', bound.id);
  return bound;
}

/** Step 3: the app trades its code, with the verifier that only it knows, for a token. */
export async function signIn(context, { code, codeVerifier }) {
  const identity = await takeOnce(context, 'loginCodes', code);
  if (identity?.appChallenge !== digest(codeVerifier)) {
    throw invalid('login_expired', 'This sign-in has expired. Try again.');
  }

  return context.transact(async (tx) => {
    const employee = await matchEmployee(tx, identity);
    if (!employee?.active) throw forbidden('not_enabled', 'Account not enabled for this app');
    return { token: await startSession(tx, employee.id) };
  });
}
