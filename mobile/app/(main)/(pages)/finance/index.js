export { FinanceScreen as default } from '../../../../src/screens/finance/FinanceScreen';
