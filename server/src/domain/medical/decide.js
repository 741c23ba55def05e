import { conflict, forbidden, notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { notify, withdrawNotifications } from '../notifications/notify.js';
import { announceClaim } from './changes.js';
import { lockLimits } from './cover.js';
import { readClaim } from './queries.js';

async function close(tx, matches, outcome) {
  const closed = await tx.db
    .updateTable('medicalClaims')
    .set({ ...outcome, decidedAt: tx.now })
    .where(matches)
    .where('status', '=', 'submitted')
    .returning(['id', 'employeeId', 'memberId', 'amount', 'status'])
    .execute();
  for (const claim of closed) {
    await withdrawNotifications(tx, claim.id);
    announceClaim(tx, claim);
  }
  return closed;
}

async function whyNot({ db, actor }, id) {
  const claim = await db
    .selectFrom('medicalClaims')
    .select(['employeeId', 'status'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!claim) return notFound('Claim');
  if (claim.employeeId === actor.id)
    return forbidden('own_claim', 'A colleague must decide your own claim');
  return conflict('already_decided', `This claim has already been ${claim.status}`);
}

async function charge({ db }, { memberId, amount }) {
  const charged = await db
    .updateTable('coveredMembers')
    .set((eb) => ({ used: eb('used', '+', amount) }))
    .where('id', '=', memberId)
    .where((eb) => eb(eb('used', '+', amount), '<=', eb.ref('limit')))
    .returning('id')
    .executeTakeFirst();
  if (!charged)
    throw conflict('over_limit', 'This claim is more than is left of the member’s limit');
}

export function decideClaim(context, id, { status, comment }) {
  return context.transact(async (tx) => {
    await lockLimits(tx);
    const isOthers = (eb) => eb('id', '=', id).and('employeeId', '!=', tx.actor.id);
    const [claim] = await close(tx, isOthers, { status, comment, decidedById: tx.actor.id });
    if (!claim) throw await whyNot(tx, id);
    if (status === 'approved') await charge(tx, claim);

    await audit(tx, 'claim.decided', id);
    await notify(tx, [claim.employeeId], {
      module: 'medical',
      title: 'Your claim was updated',
      link: '/medical',
    });
    return readClaim(tx, id);
  });
}

export function closeLeaversClaims(tx, employeeId) {
  const outcome = { status: 'rejected', comment: 'Closed when the account was deactivated' };
  return close(tx, (eb) => eb('employeeId', '=', employeeId), outcome);
}
