export { ServiceUsageScreen as default } from '../../../../../src/screens/salonAdmin/ServiceUsageScreen';
