import { MINUTE } from '@companion/rules/common/durations';
import { countWaitingPasses } from './approvals.js';
import { closePassesOf, expirePasses } from './closing.js';
import { countUsableGatePasses } from './gatePasses.js';

export async function homeCounts(context) {
  const counts = { gatePasses: await countUsableGatePasses(context) };
  if (context.actor.roles.includes('approver'))
    counts.approvals = await countWaitingPasses(context);
  return counts;
}

export const releaseLeaver = closePassesOf;

export const jobs = [
  { name: 'passes.expire', everyMs: MINUTE, run: (context) => context.transact(expirePasses) },
];
