export { ServicingScreen as default } from '../../../../../src/screens/finance/ServicingScreen';
