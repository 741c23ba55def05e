export { RequestScreen as default } from '../../../../../src/screens/loans/RequestScreen';
