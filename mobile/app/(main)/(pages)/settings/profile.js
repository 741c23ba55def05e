export { EditProfileScreen as default } from '../../../../src/screens/settings/EditProfileScreen';
