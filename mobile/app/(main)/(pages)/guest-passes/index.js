export { GuestPassesScreen as default } from '../../../../src/screens/passes/GuestPassesScreen';
