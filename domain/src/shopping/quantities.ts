import { unitFor } from './units';

// prettier-ignore
const FRACTIONS: Record<string, number> = {
  '½': 1 / 2, '⅓': 1 / 3, '⅔': 2 / 3, '¼': 1 / 4, '¾': 3 / 4, '⅛': 1 / 8, '⅜': 3 / 8, '⅝': 5 / 8, '⅞': 7 / 8,
};
const GLYPHS = Object.keys(FRACTIONS).join('');

/** The source of a pattern for `2`, `1,5`, `.5`, `1/2`, `1 1/2`, `½` and `1½`. */
export const AMOUNT = `(?:(?:\\d+ )?\\d+/[1-9]\\d*|(?:\\d+ ?)?[${GLYPHS}]|\\d*[.,]\\d+|\\d+)`;

/** The value of text that matches AMOUNT. A comma before exactly three digits separates thousands. */
export function amountValue(text: string): number {
  const fraction = new RegExp(`^(\\d+ |\\d*(?=[${GLYPHS}]))?(?:(\\d+)/(\\d+)|([${GLYPHS}]))$`).exec(text);
  if (!fraction) return Number(text.replace(',', /^[1-9]\d{0,2},\d{3}$/.test(text) ? '' : '.'));
  const [, whole = '', over, under, glyph = ''] = fraction;
  return Number(whole) + (FRACTIONS[glyph] ?? Number(over) / Number(under));
}

/** Other ways of writing a fraction, `1⁄2` and `1-1/2`, as AMOUNT knows them. */
export function plainFractions(text: string): string {
  return text.replaceAll('⁄', '/').replace(/(^|[^\d/])(\d+)-(?=\d\/\d)/g, '$1$2 ');
}

/** `1½`, or undefined for a value that no cook's fraction is close to. */
export function asFraction(value: number): string | undefined {
  const glyph = Object.entries(FRACTIONS).find(([, part]) => Math.abs((value % 1) - part) < 0.001)?.[0];
  return glyph && `${Math.floor(value) || ''}${glyph}`;
}

const MEASURED = new RegExp(`^(${AMOUNT})( ?[^\\d\\s.,/–-][^\\d]*)?$`);

/** "tins" and "Tin" are one unit. */
const unitKey = (unit = ''): string =>
  unitFor(1, unit.trim())
    .toLowerCase()
    .replace(/(..)s$/, '$1');

function sumOf(a: string, b: string): string | null {
  const [, amountA, unitA] = MEASURED.exec(a) ?? [];
  const [, amountB, unitB] = MEASURED.exec(b) ?? [];
  if (amountA === undefined || amountB === undefined || unitKey(unitA) !== unitKey(unitB)) return null;
  const total = Math.round((amountValue(amountA) + amountValue(amountB)) * 1000) / 1000;
  const longer = (unitB ?? '').trim().length > (unitA ?? '').trim().length ? unitB : unitA;
  const fraction = /[.,]/.test(amountA + amountB) ? undefined : asFraction(total);
  return `${fraction ?? total}${(longer ?? '').replace(/\S+/, (unit) => unitFor(total, unit))}`;
}

/** Both quantities on one line: like units add up, and unlike ones stand side by side. */
export function combineQuantities(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  const parts = first.split(' + ');
  for (const added of second.split(' + ')) {
    const sums = parts.map((part) => sumOf(part, added));
    const index = sums.findIndex((sum) => sum !== null);
    const sum = sums[index];
    if (sum) parts[index] = sum;
    else if (/\d/.test(added) || !parts.includes(added)) parts.push(added);
  }
  return parts.join(' + ');
}
