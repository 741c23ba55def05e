export { ProfileScreen as default } from '../../../../src/screens/directory/ProfileScreen';
