export { LunchSiteScreen as default } from '../../../../../src/screens/lunch/LunchSiteScreen';
