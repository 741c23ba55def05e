export { ApprovalsScreen as default } from '../../../src/screens/passes/ApprovalsScreen';
