import { ImportScreen } from '../../../../src/screens/imports/ImportScreen';

export default function CoverImport() {
  return <ImportScreen kind="cover" />;
}
