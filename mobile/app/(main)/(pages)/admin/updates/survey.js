export { SurveyFormScreen as default } from '../../../../../src/screens/updates/SurveyFormScreen';
