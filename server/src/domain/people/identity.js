import { forAll } from '../../infra/db/bulk.js';
import { conflict } from '../../infra/refusal.js';

// Whoever signs in first with a record's email becomes that person, so an email that an admin
// typed is trusted less than one from a server command. `adminEmailEdit` says whether an admin
// `added` or `changed` it; `provenEmail` is the last one that the person's own login confirmed.

/** Whether a login that is bound to this record must confirm its email again to get in. */
export function mustProveEmail({ adminEmailEdit, provenEmail, email }) {
  return Boolean(adminEmailEdit && provenEmail) && provenEmail !== email;
}

/** Whether an admin may have put this email on another person's record, such as their own. */
export function isEmailInDoubt({ adminEmailEdit, provenEmail, email }) {
  return adminEmailEdit === 'changed' && provenEmail !== email;
}

/** Notes who has just changed these people's emails, and returns those who must sign in again. */
export async function noteEmailChanges({ db, actor }, employeeIds) {
  await forAll(employeeIds, (ids) =>
    db
      .updateTable('employees')
      .set({ adminEmailEdit: actor ? 'changed' : null })
      .where('id', 'in', ids)
      // A command that puts an email right does not vouch for whoever already came in by the old.
      .$if(!actor, (update) => update.where('provenEmail', 'is', null)),
  );
  const people = await forAll(employeeIds, (ids) =>
    db
      .selectFrom('employees')
      .select(['id', 'email', 'adminEmailEdit', 'provenEmail'])
      .where('id', 'in', ids),
  );
  return people.filter(mustProveEmail).map(({ id }) => id);
}

/** A subject that a command sets says for certain who the person is. */
export async function noteSubjectChanges({ db }, employeeIds) {
  await forAll(employeeIds, (ids) =>
    db
      .updateTable('employees')
      .set({ adminEmailEdit: null, provenEmail: null })
      .where('id', 'in', ids),
  );
}

/** Those of these people who have pay, a loan or cover on record. */
export async function findPrivateDataHolders(context, employeeIds) {
  const holders = new Set();
  for (const withPrivateData of context.services.hooks('withPrivateData')) {
    for (const id of await withPrivateData(context, employeeIds)) holders.add(id);
  }
  return holders;
}

/**
 * By id, the `email` and `adminEmailEdit` of those of these people whose email came from an admin
 * and who have no private data yet. Their first must not go to whoever the admin chose.
 */
export async function findUnconfirmed(context, employeeIds) {
  // In a transaction, no email may change before the data is in. A preview takes no lock.
  await context.lock?.('admins');
  const people = await forAll([...new Set(employeeIds)], (ids) =>
    context.db
      .selectFrom('employees')
      .select(['id', 'email', 'adminEmailEdit'])
      .where('id', 'in', ids)
      .where('adminEmailEdit', 'is not', null),
  );
  const holders = await findPrivateDataHolders(
    context,
    people.map(({ id }) => id),
  );
  return new Map(people.filter(({ id }) => !holders.has(id)).map((row) => [row.id, row]));
}

/** For private data that is typed in, with no email beside it to check. */
export async function refuseUnconfirmed(tx, employeeId) {
  const person = (await findUnconfirmed(tx, [employeeId])).get(employeeId);
  if (person?.adminEmailEdit !== 'changed') return;
  throw conflict(
    'email_unconfirmed',
    `An admin changed this person’s email to ${person.email}. If it is theirs, import their pay from a file that has it in the email column.`,
  );
}
