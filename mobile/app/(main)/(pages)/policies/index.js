export { PoliciesScreen as default } from '../../../../src/screens/policies/PoliciesScreen';
