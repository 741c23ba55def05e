export { SurveyResultsScreen as default } from '../../../../../../src/screens/updates/SurveyResultsScreen';
