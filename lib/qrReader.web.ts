import { Asset } from 'expo-asset';

const overrides = {
  locateFile: () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri,
};

/** Points expo-camera's decoder at our own copy. It would fetch one from a CDN otherwise. */
export async function prepareQrReader() {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}
