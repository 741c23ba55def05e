export { NewGuestPassScreen as default } from '../../../../src/screens/passes/NewGuestPassScreen';
