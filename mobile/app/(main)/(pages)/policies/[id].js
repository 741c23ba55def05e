export { PolicyScreen as default } from '../../../../src/screens/policies/PolicyScreen';
