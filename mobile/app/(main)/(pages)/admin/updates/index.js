export { ManageUpdatesScreen as default } from '../../../../../src/screens/updates/ManageUpdatesScreen';
