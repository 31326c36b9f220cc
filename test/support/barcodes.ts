import { readFileSync } from 'node:fs';
import { scannedCode } from '@porchlight/domain/cards/codes';
import type { CodeFormat } from '@porchlight/domain/cards/formats';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** A code of each format, and ZXing's name for the format. */
const EXAMPLES = {
  ean13: ['5012345678900', 'EAN13'],
  ean8: ['96385074', 'EAN8'],
  upc_a: ['036000291452', 'UPCA'],
  upc_e: ['04252614', 'UPCE'],
  code128: ['00633 174-ab^9', 'Code128'],
  code39: ['FF-208841', 'Code39'],
  code93: ['CLUB 0093', 'Code93'],
  itf14: ['0012345678', 'ITF'],
  codabar: ['A0020118004B', 'Codabar'],
  qr: ['https://club.example/Zoë?n=007', 'QRCode'],
  aztec: ['Member 000451', 'Aztec'],
  datamatrix: ['0098765/b', 'DataMatrix'],
  pdf417: ['0012|GOLD|2027', 'PDF417'],
} as const;

export const ONE_OF_EACH_FORMAT = Object.entries(EXAMPLES).map(([format, [code]]) => ({
  format: format as CodeFormat,
  code,
}));

const wasmBinary: any = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary } });

/** What ZXing, which shares no code with our encoder, reads in a PNG when it looks for this format alone. */
export async function readBack(png: Buffer, format: CodeFormat) {
  const [found] = await readBarcodes(new Uint8Array(png), { formats: [EXAMPLES[format][1]], textMode: 'Plain' });
  // ZXing gives every UPC as 13 digits.
  return found && (format.startsWith('upc') ? scannedCode({ type: format, data: found.text })?.code : found.text);
}
