export { LoanScreen as default } from '../../../../src/screens/loans/LoanScreen';
