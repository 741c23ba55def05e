export { PayrollMonthsScreen as default } from '../../../../../src/screens/finance/PayrollMonthsScreen';
