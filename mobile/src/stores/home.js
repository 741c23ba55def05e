import { fetchHome } from '../api/home';
import { createQuery } from './createQuery';

export const homeQuery = createQuery({
  name: 'home',
  fetch: fetchHome,
  refetchOn: {
    'home.changed': true,
    'notification.new': true,
    'notification.changed': true,
    'me.changed': true,
    'announcement.published': true,
    'survey.published': true,
  },
});
