import { holdsAny } from '@companion/rules/people/roles';
import { newestFirst, oldestFirst } from '../../infra/db/paging.js';
import { avatarUrlOf } from '../people/directory.js';

function claims({ db }) {
  return db
    .selectFrom('medicalClaims as claims')
    .innerJoin('coveredMembers as members', 'members.id', 'memberId')
    .innerJoin('employees', 'employees.id', 'claims.employeeId')
    .selectAll('claims')
    .select(['members.name as memberName', 'relation', 'limit', 'used', 'members.active'])
    .select(['employees.name', 'avatarKey']);
}

function toClaim(row) {
  return {
    ...row,
    receiptKeys: row.receipts.map(({ mediaKey }) => mediaKey),
    employee: { id: row.employeeId, name: row.name, avatarUrl: avatarUrlOf(row) },
    member: row,
  };
}

function toPage({ items, nextCursor }) {
  return { items: items.map(toClaim), nextCursor };
}

export async function readClaim(context, id) {
  return toClaim(await claims(context).where('claims.id', '=', id).executeTakeFirstOrThrow());
}

export async function listOwnClaims(context, page) {
  const own = claims(context).where('claims.employeeId', '=', context.actor.id);
  return toPage(await newestFirst(own, 'claims.id', page));
}

/** Other people's claims: those that wait, oldest first, or those decided, newest first. */
export async function listClaimsToReview(context, { view, ...page }) {
  const others = claims(context).where('claims.employeeId', '!=', context.actor.id);
  return toPage(
    view === 'waiting'
      ? await oldestFirst(others.where('status', '=', 'submitted'), 'claims.id', page)
      : await newestFirst(others.where('status', '!=', 'submitted'), 'claims.id', page),
  );
}

export async function countWaitingClaims({ db, actor }) {
  if (!holdsAny(actor, ['benefits'])) return {};
  return db
    .selectFrom('medicalClaims')
    .select((eb) => eb.fn.countAll().as('benefits'))
    .where('status', '=', 'submitted')
    .where('employeeId', '!=', actor.id)
    .executeTakeFirstOrThrow();
}
