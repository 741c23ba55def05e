export { LoansScreen as default } from '../../../../src/screens/loans/LoansScreen';
