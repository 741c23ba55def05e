export { MedicalScreen as default } from '../../../../src/screens/medical/MedicalScreen';
