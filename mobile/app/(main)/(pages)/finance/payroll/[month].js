export { PayrollScreen as default } from '../../../../../src/screens/finance/PayrollScreen';
