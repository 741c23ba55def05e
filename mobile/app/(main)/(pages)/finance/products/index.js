export { ProductsScreen as default } from '../../../../../src/screens/finance/ProductsScreen';
