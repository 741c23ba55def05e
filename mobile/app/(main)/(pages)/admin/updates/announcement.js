export { AnnouncementFormScreen as default } from '../../../../../src/screens/updates/AnnouncementFormScreen';
