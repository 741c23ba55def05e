export { GuestPassScreen as default } from '../../../../src/screens/passes/GuestPassScreen';
