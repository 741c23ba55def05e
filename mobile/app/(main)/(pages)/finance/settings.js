export { LoanSettingsScreen as default } from '../../../../src/screens/finance/LoanSettingsScreen';
