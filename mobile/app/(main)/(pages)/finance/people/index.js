export { PayProfilesScreen as default } from '../../../../../src/screens/finance/PayProfilesScreen';
