export { ServiceSetUpScreen as default } from '../../../../../src/screens/salonAdmin/ServiceSetUpScreen';
