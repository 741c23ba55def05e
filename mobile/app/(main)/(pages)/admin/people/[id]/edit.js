export { EditPersonScreen as default } from '../../../../../../src/screens/admin/EditPersonScreen';
