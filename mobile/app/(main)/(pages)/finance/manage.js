export { ManageScreen as default } from '../../../../src/screens/finance/ManageScreen';
