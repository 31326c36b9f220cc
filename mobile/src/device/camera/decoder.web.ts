import axios from 'axios';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera decodes with barcode-detector, which fetches its WebAssembly from a CDN unless it is handed ours. */
export async function loadDecoder(): Promise<void> {
  const [{ prepareZXingModule }, { data: wasmBinary }] = await Promise.all([
    // expo-camera imports it this way too. A plain import here would move it into the first download.
    import('barcode-detector'),
    axios.get<ArrayBuffer>(Asset.fromModule(decoder).uri, { responseType: 'arraybuffer' }),
  ]);
  prepareZXingModule({ overrides: { wasmBinary } });
}
