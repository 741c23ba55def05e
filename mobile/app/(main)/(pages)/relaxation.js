export { RelaxationScreen as default } from '../../../src/screens/salon/serviceScreens';
