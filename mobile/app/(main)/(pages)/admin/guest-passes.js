export { VisitsScreen as default } from '../../../../src/screens/passes/VisitsScreen';
