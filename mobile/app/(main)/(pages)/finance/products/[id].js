export { ProductScreen as default } from '../../../../../src/screens/finance/ProductScreen';
