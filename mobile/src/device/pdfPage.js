import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The page that `scripts/pdfViewer.js` generates. It ships in the app, so it opens offline. */
export async function readPdfPage() {
  const { localUri } = await Asset.fromModule(
    require('../../generated/pdfPage.html'),
  ).downloadAsync();
  return new File(localUri).text();
}
