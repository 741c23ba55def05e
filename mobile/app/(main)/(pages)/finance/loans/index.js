export { AllLoansScreen as default } from '../../../../../src/screens/finance/AllLoansScreen';
