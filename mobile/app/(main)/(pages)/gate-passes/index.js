export { GatePassesScreen as default } from '../../../../src/screens/passes/GatePassesScreen';
