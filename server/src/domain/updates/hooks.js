import { MINUTE } from '@companion/rules/common/durations';
import { isEmployee } from '../media/access.js';
import { countUnreadAnnouncements } from './announcements.js';
import { announceOpenSurveys } from './publishSurvey.js';
import { countUnansweredSurveys } from './surveys.js';

export const mediaReaders = [{ holder: 'announcement', canRead: isEmployee }];

export const jobs = [
  {
    name: 'updates.announceSurveys',
    everyMs: MINUTE / 2,
    run: (context) => context.transact(announceOpenSurveys),
  },
];

export async function homeCounts(context) {
  const [announcements, surveys] = await Promise.all([
    countUnreadAnnouncements(context),
    countUnansweredSurveys(context),
  ]);
  return { updates: announcements + surveys, surveys };
}
