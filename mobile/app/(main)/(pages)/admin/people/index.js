export { PeopleScreen as default } from '../../../../../src/screens/admin/PeopleScreen';
