export { NewRequestScreen as default } from '../../../../src/screens/loans/NewRequestScreen';
