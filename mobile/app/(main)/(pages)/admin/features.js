export { FeaturesScreen as default } from '../../../../src/screens/admin/FeaturesScreen';
