export { RelaxationScreen as default } from '../../../src/screens/salon/ServiceScreen';
