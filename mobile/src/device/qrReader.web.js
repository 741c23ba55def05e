import { Asset } from 'expo-asset';

// It must be the very version that barcode-detector was built with, so both are pinned.
const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
const OPTIONS = { overrides: { locateFile: () => uri } };

/** Points expo-camera's decoder at our own copy, which it would otherwise fetch from a CDN. */
export async function prepareQrReader() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule(OPTIONS);
}
