import { fold } from '@companion/rules/common/fold';
import { newId } from '../../infra/ids.js';
import { invalid } from '../../infra/refusal.js';
import { attachMedia } from '../media/references.js';
import { notify } from '../notifications/notify.js';
import { requireCalendar } from '../office/office.js';
import { holdersOf } from '../people/accounts.js';
import { announceClaim } from './changes.js';
import { ownMembers } from './cover.js';
import { readClaim } from './queries.js';

export function submitClaim(context, { memberName, amount, serviceDate, receiptKeys }) {
  return context.transact(async (tx) => {
    const member = await ownMembers(tx)
      .select('id')
      .where('foldedName', '=', fold(memberName))
      .executeTakeFirst();
    if (!member) {
      throw invalid('not_covered', 'This person is not on your cover', { field: 'memberName' });
    }
    if (serviceDate > (await requireCalendar(tx)).dateOf(tx.now)) {
      throw invalid('future_date', 'The date cannot be in the future', { field: 'serviceDate' });
    }

    const claim = { id: newId(), employeeId: tx.actor.id, status: 'submitted' };
    const receipts = await attachMedia(tx, { holder: 'claim', id: claim.id }, receiptKeys, {
      kinds: ['image'],
      field: 'receiptKeys',
    });
    await tx.db
      .insertInto('medicalClaims')
      .values({
        ...claim,
        memberId: member.id,
        amount,
        serviceDate,
        receipts: JSON.stringify(receipts),
        createdAt: tx.now,
      })
      .execute();

    const reviewers = (await holdersOf(tx, 'benefits')).filter((id) => id !== tx.actor.id);
    await notify(tx, reviewers, {
      module: 'medical',
      title: 'A claim is waiting',
      link: '/benefits',
      subjectId: claim.id,
    });
    announceClaim(tx, claim);
    return readClaim(tx, claim.id);
  });
}
