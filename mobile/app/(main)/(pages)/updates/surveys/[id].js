export { SurveyScreen as default } from '../../../../../src/screens/updates/SurveyScreen';
