export { SalonScreen as default } from '../../../src/screens/salon/serviceScreens';
