export { ReviewScreen as default } from '../../../../../src/screens/finance/ReviewScreen';
