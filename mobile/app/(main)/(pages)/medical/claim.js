export { NewClaimScreen as default } from '../../../../src/screens/medical/NewClaimScreen';
