/** As expo-camera names them. Its `itf14` is an ITF of any length. */
export const CODE_FORMATS = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'code93',
  'itf14',
  'codabar',
  'qr',
  'aztec',
  'datamatrix',
  'pdf417',
] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];

export const FORMAT_NAMES: Record<CodeFormat, string> = {
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upc_a: 'UPC-A',
  upc_e: 'UPC-E',
  code128: 'Code 128',
  code39: 'Code 39',
  code93: 'Code 93',
  itf14: 'ITF',
  codabar: 'Codabar',
  qr: 'QR code',
  aztec: 'Aztec',
  datamatrix: 'Data Matrix',
  pdf417: 'PDF417',
};

export interface Barcode {
  format: CodeFormat;
  code: string;
}

export type CodeShape = 'bars' | 'square' | 'stacked';

export function shapeOf(format: CodeFormat): CodeShape {
  if (format === 'pdf417') return 'stacked';
  return format === 'qr' || format === 'aztec' || format === 'datamatrix' ? 'square' : 'bars';
}
