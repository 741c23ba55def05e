export { PersonScreen as default } from '../../../../../../src/screens/admin/PersonScreen';
