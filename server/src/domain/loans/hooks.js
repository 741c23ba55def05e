import { holdsAny } from '@companion/rules/people/roles';
import { announce, lockLoans } from './changes.js';
import { countWaiting } from './queue.js';
import { closeRequest } from './requests.js';
import { markCancelled } from './servicing.js';
import { lapseSkips, waitingSkips } from './skips.js';

/** Ends whatever has not been paid out. Debts stay, and show in finance's list of leavers. */
export async function releaseLeaver(tx, employeeId) {
  await lockLoans(tx);
  const theirs = (table, status) =>
    tx.db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and({ employeeId, status }))
      .execute();

  for (const request of await theirs('loanRequests', 'submitted')) {
    await closeRequest(tx, request, 'withdrawn');
  }
  for (const loan of await theirs('loans', 'approved')) {
    await markCancelled(tx, loan, 'Left the company before the payout');
  }
  await lapseSkips(tx, await waitingSkips(tx).where('employeeId', '=', employeeId).execute());
  announce(tx, []);
}

export async function homeCounts(context) {
  if (!holdsAny(context.actor, ['finance'])) return {};
  const { requests, skips, payouts } = await countWaiting(context);
  return { finance: requests + skips + payouts };
}

async function canReadRequest({ db, actor }, ids) {
  if (holdsAny(actor, ['finance'])) return true;
  const own = await db
    .selectFrom('loanRequests')
    .select('id')
    .where('id', 'in', ids)
    .where('employeeId', '=', actor.id)
    .executeTakeFirst();
  return Boolean(own);
}

export const mediaReaders = [{ holder: 'loanRequest', canRead: canReadRequest }];
