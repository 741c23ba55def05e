import { SECOND } from '@companion/rules/common/durations';
import { fetchLunchSites } from '../api/lunch';
import { createQuery, isCatalog } from './createQuery';

export const lunchSitesQuery = createQuery({
  name: 'lunchSites',
  fetch: fetchLunchSites,
  refetchOn: {
    'catalog.changed': isCatalog('lunchSites'),
    'lunch.changed': (event, { date }) => event.date === date,
  },
  pauseMs: SECOND,
});
