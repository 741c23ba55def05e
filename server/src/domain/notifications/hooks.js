import { DAY } from '@companion/rules/common/durations';
import { countUnreadNotifications, forgetOldNotifications } from './inbox.js';

export async function homeCounts(context) {
  return { inbox: await countUnreadNotifications(context) };
}

export const jobs = [
  {
    name: 'notifications.forgetOld',
    everyMs: DAY,
    run: (context) => context.transact(forgetOldNotifications),
  },
];
