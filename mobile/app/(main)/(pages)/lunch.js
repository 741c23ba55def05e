export { LunchScreen as default } from '../../../src/screens/lunch/LunchScreen';
