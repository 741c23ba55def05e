export { NewGatePassScreen as default } from '../../../../src/screens/passes/NewGatePassScreen';
