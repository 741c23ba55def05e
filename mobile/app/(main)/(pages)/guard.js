export { GuardScreen as default } from '../../../src/screens/passes/GuardScreen';
