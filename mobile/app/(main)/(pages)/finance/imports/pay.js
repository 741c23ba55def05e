import { ImportScreen } from '../../../../../src/screens/imports/ImportScreen';

export default function PayImport() {
  return <ImportScreen kind="pay" />;
}
