import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** expo-camera decodes with barcode-detector, which fetches its WebAssembly from a CDN unless told where ours is. */
export async function loadDecoder(): Promise<void> {
  // expo-camera imports it this way too. A plain import here would move it into the first download.
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
}
