export { LunchSitesScreen as default } from '../../../../../src/screens/lunch/LunchSitesScreen';
