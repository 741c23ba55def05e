export { PagesLayout as default } from '../../../src/screens/shell/PagesLayout';
