import { forAll } from '../../infra/db/bulk.js';
import { Refusal } from '../../infra/refusal.js';

export function ownMembers({ db, actor }) {
  return db
    .selectFrom('coveredMembers')
    .where('employeeId', '=', actor.id)
    .where('active', '=', true);
}

export async function readCover(context) {
  const members = await ownMembers(context).selectAll().orderBy('id').execute();
  if (members.length === 0) {
    throw new Refusal(404, 'no_cover', 'Benefits has not added your cover yet');
  }
  const card = await context.db
    .selectFrom('medicalCovers')
    .selectAll()
    .where('employeeId', '=', context.actor.id)
    .executeTakeFirstOrThrow();
  return { ...card, members };
}

/** Keeps approvals out while an import works out what has been used. */
export function lockLimits(tx) {
  return tx.lock('medical:limits');
}

/** Those of these people who have, or have had, cover. */
export async function coveredAmong({ db }, employeeIds) {
  const rows = await forAll(employeeIds, (ids) =>
    db.selectFrom('medicalCovers').select('employeeId').where('employeeId', 'in', ids),
  );
  return rows.map(({ employeeId }) => employeeId);
}
