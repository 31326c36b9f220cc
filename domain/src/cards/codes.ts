import { withoutSpaces } from '../core/spacing';
import { addsUp, lengthenUpcE, shortenUpcA } from './checkDigits';
import { CODE_FORMATS, FORMAT_NAMES, shapeOf, type Barcode, type CodeFormat } from './formats';

/** More bars than this don't fit on a phone, and PDF417 has little room for more bytes. */
export const CODE_LIMITS = { bars: 48, bytes: 800 } as const;

/** Scanners pass over a shorter ITF or Codabar, since a glimpse of a longer one looks the same. */
const FEWEST_SCANNED = 4;
const LONGEST_SUGGESTED_BARS = 30;

const RETAIL_LENGTHS: Partial<Record<CodeFormat, number>> = { ean13: 13, ean8: 8, upc_a: 12, upc_e: 8 };

const BETWEEN_STARS = /^\*.+\*$/;
const NOT_ASCII = /[^\0-\x7f]/u;
/** Code 39 and Code 93 hold these only in their extended forms. */
export const NEEDS_EXTENDED_FORM = /[^A-Z\d .$/+%-]/u;

/** Puts back what a scanner, or the print on a card, leaves out. */
function completed({ format, code }: Barcode): string {
  if (format === 'ean13' && /^\d{12}$/.test(code) && addsUp(code)) return `0${code}`;
  if (format === 'upc_a' && /^0\d{12}$/.test(code) && addsUp(code)) return code.slice(1);
  if (format === 'upc_e' && /^0?\d{12}$/.test(code)) return shortenUpcA(code.slice(-12)) ?? code;
  if (format === 'codabar' && /^[^A-D]+$/.test(code)) return `A${code}A`;
  return code;
}

/** Without the dashes between its groups, or the arrows that mark the margins of an EAN. */
function bareNumber(typed: string): string {
  return withoutSpaces(typed).replace(/[-\u2010-\u2014]|^<|>$/g, '');
}

/** What the barcode holds, given what a person typed from under it. */
export function typedCode({ format, code: typed }: Barcode): string {
  const squeezed = withoutSpaces(typed);
  const isNumber = format in RETAIL_LENGTHS || format === 'itf14';
  if (isNumber) return completed({ format, code: bareNumber(typed) });
  if (format === 'codabar') return completed({ format, code: squeezed.toUpperCase() });
  if (format === 'code39' && BETWEEN_STARS.test(squeezed))
    return typedCode({ format, code: typed.trim().slice(1, -1) });
  if (/^\d+$/.test(squeezed)) return squeezed;
  return format === 'code39' || format === 'code93' ? typed.trim().toUpperCase() : typed.trim();
}

function sizeInUtf8(text: string): number {
  const sizeOf = (point = 0): number => (point < 0x80 ? 1 : point < 0x800 ? 2 : point < 0x10000 ? 3 : 4);
  return [...text].reduce((size, character) => size + sizeOf(character.codePointAt(0)), 0);
}

function strayCharacters(format: CodeFormat, isExact: boolean): RegExp {
  if (format === 'code128') return NOT_ASCII;
  if (format === 'code39' || format === 'code93') return isExact ? NOT_ASCII : NEEDS_EXTENDED_FORM;
  return format === 'codabar' ? /[^A-D\d.$/+:-]/u : /\D/u;
}

function problemWithRetailCode({ format, code }: Barcode, length: number): string | undefined {
  if (code.length !== length) return `${FORMAT_NAMES[format]} has ${length} digits, and this has ${code.length}.`;
  if (format === 'upc_e' && !/^[01]/.test(code)) return 'UPC-E starts with 0 or 1.';
  if (addsUp(format === 'upc_e' ? lengthenUpcE(code) : code)) return undefined;
  return 'The check digit at the end doesn’t match the rest. Look for a slip, or choose another format.';
}

/** Why a code can't be drawn, if it can't. An exact code is one that a scanner read, rather than one that was typed. */
export function problemWithCode({ format, code }: Barcode, isExact = false): string | undefined {
  const name = FORMAT_NAMES[format];
  if (code.trim() === '') return 'Enter the card’s number.';
  if (shapeOf(format) !== 'bars')
    return sizeInUtf8(code) > CODE_LIMITS.bytes ? 'That is too long for a till to read from a screen.' : undefined;

  const [stray] = strayCharacters(format, isExact).exec(code) ?? [];
  if (stray !== undefined) return `${name} can’t hold “${stray}”.`;
  const length = RETAIL_LENGTHS[format];
  if (length !== undefined) return problemWithRetailCode({ format, code }, length);
  if (code.length > CODE_LIMITS.bars) return `${name} can have up to ${CODE_LIMITS.bars} characters.`;
  if (format === 'itf14' && code.length % 2 === 1)
    return `ITF has an even number of digits, and this has ${code.length}.`;
  if (format === 'codabar' && !/^[A-D][^A-D]*[A-D]$/.test(code))
    return 'Codabar has one letter from A to D at each end, and none between.';
  if ((format === 'itf14' || format === 'codabar') && code.length < FEWEST_SCANNED)
    return `That is too short for ${name}.`;
  return undefined;
}

/** A number of a retail length gets that format even if it doesn't add up, so that a slip is caught and not drawn. */
export function suggestFormat(typed: string): CodeFormat {
  const fits = (format: CodeFormat): boolean => !problemWithCode({ format, code: typedCode({ format, code: typed }) });
  const [squeezed, number] = [withoutSpaces(typed), bareNumber(typed)];
  if (/^\d{13}$/.test(number)) return 'ean13';
  if (/^\d{12}$/.test(number)) return 'upc_a';
  if (/^\d{8}$/.test(number)) return fits('upc_e') && !fits('ean8') ? 'upc_e' : 'ean8';
  if (/^[A-D]\d{4,}[A-D]$/i.test(squeezed)) return 'codabar';
  if (BETWEEN_STARS.test(squeezed)) return 'code39';
  const isText = typed.includes('://') || NOT_ASCII.test(squeezed) || squeezed.length > LONGEST_SUGGESTED_BARS;
  return isText ? 'qr' : 'code128';
}

/** What a camera reported, if it is of a format that we draw. Android's `data` is its own rewording of `raw`. */
export function scannedCode({ type, data, raw }: { type: string; data: string; raw?: string }): Barcode | undefined {
  const format = CODE_FORMATS.find((each) => each === type);
  return format && { format, code: completed({ format, code: raw ?? data }) };
}
