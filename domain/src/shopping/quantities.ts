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
const unitKey = (unit: string): string =>
  unitFor(1, unit.trim())
    .toLowerCase()
    .replace(/(..)s$/, '$1');

const THOUSANDS: Record<string, string> = { kg: 'g', kilo: 'g', l: 'ml', litre: 'ml', liter: 'ml' };

/** `a` and so many times `b`, in the smaller of their units. Null if the units are unlike. */
function sumOf(a: string, b: string, times = 1): { total: number; text: string } | null {
  const [, amountA, unitA = ''] = MEASURED.exec(a) ?? [];
  const [, amountB, unitB = ''] = MEASURED.exec(b) ?? [];
  const [keyA, keyB] = [unitKey(unitA), unitKey(unitB)];
  const [scaleA, scaleB] = [THOUSANDS[keyA] === keyB ? 1000 : 1, THOUSANDS[keyB] === keyA ? 1000 : 1];
  if (amountA === undefined || amountB === undefined || (keyA !== keyB && scaleA === scaleB)) return null;
  const total = Math.round((amountValue(amountA) * scaleA + times * amountValue(amountB) * scaleB) * 1000) / 1000;
  const unit = (scaleA - scaleB || unitB.trim().length - unitA.trim().length) > 0 ? unitB : unitA;
  const fraction = /[.,]/.test(amountA + amountB) ? undefined : asFraction(total);
  return { total, text: `${fraction ?? total}${unit.replace(/\S+/, (word) => unitFor(total, word))}` };
}

/** Both quantities on one line: like units add up, and unlike ones stand side by side. */
export function combineQuantities(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  const parts = first.split(' + ');
  for (const added of second.split(' + ')) {
    const sums = parts.map((part) => sumOf(part, added));
    const index = sums.findIndex((sum) => sum !== null);
    const sum = sums[index];
    if (sum) parts[index] = sum.text;
    else if (/\d/.test(added) || !parts.includes(added)) parts.push(added);
  }
  return parts.join(' + ');
}

/** What a quantity has gained since it was `earlier`. Null if nothing, or if it was rewritten and not added to. */
export function quantityGained(earlier: string | null, present: string | null): string | null {
  const parts = present?.split(' + ') ?? [];
  for (const taken of earlier?.split(' + ') ?? []) {
    const index = parts.findIndex((part) => part === taken || sumOf(part, taken));
    if (index < 0) return null;
    const left = sumOf(parts[index] ?? '', taken, -1);
    parts.splice(index, 1, ...(left && left.total > 0 ? [left.text] : []));
  }
  return parts.join(' + ') || null;
}
