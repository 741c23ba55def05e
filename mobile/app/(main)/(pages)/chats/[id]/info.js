export { InfoScreen as default } from '../../../../../src/screens/chat/InfoScreen';
