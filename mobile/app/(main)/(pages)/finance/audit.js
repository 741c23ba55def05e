export { TrailScreen as default } from '../../../../src/screens/finance/TrailScreen';
