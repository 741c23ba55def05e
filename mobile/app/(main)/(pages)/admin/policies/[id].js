export { EditPolicyScreen as default } from '../../../../../src/screens/policies/EditPolicyScreen';
