import { NEEDS_EXTENDED_FORM } from '@porchlight/domain/cards/codes';
import { shapeOf, type Barcode, type CodeFormat, type CodeShape } from '@porchlight/domain/cards/formats';
import { toSVG } from 'bwip-js/generic';
import { PRINT } from '../../theme/cardColours';

const ENCODERS: Partial<Record<CodeFormat, string>> = {
  upc_a: 'upca',
  upc_e: 'upce',
  itf14: 'interleaved2of5',
  codabar: 'rationalizedCodabar',
  qr: 'qrcode',
  aztec: 'azteccode',
};

/** The blank margin that a scanner needs. A unit is the narrowest bar, or half the side of a square code's dot. */
const QUIET_ZONES: Record<CodeShape, { paddingwidth: number; paddingheight: number }> = {
  bars: { paddingwidth: 11, paddingheight: 0 },
  stacked: { paddingwidth: 4, paddingheight: 2 },
  square: { paddingwidth: 8, paddingheight: 8 },
};

export interface Drawing {
  svg: string;
  /** In units, with the quiet zone. */
  width: number;
  height: number;
}

export function drawBarcode({ format, code }: Barcode): Drawing {
  const isExtended = (format === 'code39' || format === 'code93') && NEEDS_EXTENDED_FORM.test(code);
  const svg = toSVG({
    bcid: isExtended ? `${format}ext` : (ENCODERS[format] ?? format),
    text: code,
    scale: 1,
    backgroundcolor: PRINT.paper.slice(1),
    ...QUIET_ZONES[shapeOf(format)],
    // Code 93 can't be read without its two check characters, which the encoder otherwise leaves out.
    ...(format === 'code93' && { includecheck: true }),
  });
  const [, width, height] = /viewBox="0 0 (\d+) (\d+)"/.exec(svg) ?? [];
  return { svg, width: Number(width), height: Number(height) };
}
