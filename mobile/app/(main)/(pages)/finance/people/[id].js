export { PayProfileScreen as default } from '../../../../../src/screens/finance/PayProfileScreen';
