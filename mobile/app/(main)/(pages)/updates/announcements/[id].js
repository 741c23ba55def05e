export { AnnouncementScreen as default } from '../../../../../src/screens/updates/AnnouncementScreen';
