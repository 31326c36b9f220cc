import { CODE_LIMITS, problemWithCode } from '@porchlight/domain/cards/codes';
import { CODE_FORMATS, type Barcode, type CodeFormat } from '@porchlight/domain/cards/formats';
import fc from 'fast-check';
import sharp from 'sharp';
import { readBack } from '../../test/support/barcodes';
import { drawBarcode } from '../src/screens/cards/drawBarcode';
import { CARD_PALETTE, cardGround, PRINT } from '../src/theme/cardColours';
import { contrast } from '../src/theme/colourMaths';

const TEXT = /^[ -~]{1,48}$/;
const CANDIDATES: Partial<Record<CodeFormat, RegExp>> = {
  ean13: /^\d{13}$/,
  ean8: /^\d{8}$/,
  upc_a: /^\d{12}$/,
  upc_e: /^[01]\d\d[3-9][1-9]{2}\d\d$/,
  code39: /^[A-Z\d .-]{7,30}$/,
  itf14: /^\d{1,20}$/,
  codabar: /^[A-D][\d.$/+:-]{1,20}[A-D]$/,
};

async function drawnAndRead(barcode: Barcode) {
  const png = await sharp(Buffer.from(drawBarcode(barcode).svg), { density: 216 })
    .png()
    .toBuffer();
  return readBack(png, barcode.format);
}

it.each(CODE_FORMATS)('draws any %s that the rules accept so that it reads back the same', (format) => {
  const accepted = fc
    .stringMatching(CANDIDATES[format] ?? TEXT)
    .filter((code) => !problemWithCode({ format, code }, true));
  return fc.assert(
    fc.asyncProperty(accepted, async (code) => expect(await drawnAndRead({ format, code })).toBe(code)),
    { seed: 8, numRuns: 15 },
  );
});

it.each(['qr', 'aztec', 'datamatrix', 'pdf417'] as const)(
  'has room in a %s for the longest code allowed',
  async (format) => {
    const code = 'é€a#7'.repeat(CODE_LIMITS.bytes / 8);
    expect(problemWithCode({ format, code })).toBeUndefined();
    expect(await drawnAndRead({ format, code })).toBe(code);
  },
);

it('draws a scanned Code 39 that has small letters', async () => {
  expect(await drawnAndRead({ format: 'code39', code: 'club_0042' })).toBe('club_0042');
});

it('keeps lettering readable on a card of any colour, and leaves the offered colours alone', () => {
  expect(contrast(cardGround('#FFFF00'), PRINT.paper)).toBeGreaterThanOrEqual(4.5);
  for (const { value } of CARD_PALETTE) expect(cardGround(value)).toBe(value);
});
