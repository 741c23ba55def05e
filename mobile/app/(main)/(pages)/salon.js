export { SalonScreen as default } from '../../../src/screens/salon/ServiceScreen';
