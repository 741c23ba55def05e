export { AdminPoliciesScreen as default } from '../../../../../src/screens/policies/AdminPoliciesScreen';
