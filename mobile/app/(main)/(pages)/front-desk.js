export { FrontDeskScreen as default } from '../../../src/screens/frontDesk/FrontDeskScreen';
