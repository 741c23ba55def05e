export { GatePassScreen as default } from '../../../../src/screens/passes/GatePassScreen';
