import { ImportScreen } from '../../../../../src/screens/imports/ImportScreen';

export default function PeopleImport() {
  return <ImportScreen kind="people" />;
}
