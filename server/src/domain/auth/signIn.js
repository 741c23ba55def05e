import { digest } from '../../infra/ids.js';
import { forbidden, invalid } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { mustProveEmail } from '../people/identity.js';
import { takeOnce } from './login.js';
import { startSession } from './sessions.js';

async function bindSubject(tx, subject, email) {
  const bound = await tx.db
    .updateTable('employees')
    .set({ authSubject: subject, provenEmail: email })
    .where('email', '=', email)
    .where('authSubject', 'is', null)
    .where('active', '=', true)
    .returning('id')
    .executeTakeFirst();
  if (bound) await audit({ ...tx, actor: bound }, 'subject.bound', bound.id, { email });
  return bound;
}

async function matchEmployee(tx, { subject, verifiedEmail }) {
  const email = verifiedEmail?.toLowerCase();
  await tx.lock(`subject:${subject}`);
  // Locked, so that no session starts just behind a deactivation or a change of email.
  const known = await tx.db
    .selectFrom('employees')
    .selectAll()
    .where('authSubject', '=', subject)
    .forUpdate()
    .executeTakeFirst();
  if (!known) return email && bindSubject(tx, subject, email);
  if (!known.active) return undefined;
  if (email !== known.email) return mustProveEmail(known) ? undefined : known;

  await tx.db
    .updateTable('employees')
    .set({ provenEmail: email })
    .where('id', '=', known.id)
    .execute();
  return known;
}

/** Step 3: the app trades its code, with the verifier that only it knows, for a token. */
export async function signIn(context, { code, codeVerifier }, platform) {
  const identity = await takeOnce(context, 'loginCodes', code);
  if (identity?.appChallenge !== digest(codeVerifier)) {
    throw invalid('login_expired', 'This sign-in has expired. Try again.');
  }

  return context.transact(async (tx) => {
    const employee = await matchEmployee(tx, identity);
    if (!employee) throw forbidden('not_enabled', 'Account not enabled for this app');
    return { token: await startSession(tx, employee.id, platform) };
  });
}
