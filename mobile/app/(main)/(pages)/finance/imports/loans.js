import { ImportScreen } from '../../../../../src/screens/imports/ImportScreen';

export default function LoansImport() {
  return <ImportScreen kind="loans" />;
}
