export { BenefitsScreen as default } from '../../../../src/screens/medical/BenefitsScreen';
