export { PastRequestsScreen as default } from '../../../../../src/screens/finance/PastRequestsScreen';
