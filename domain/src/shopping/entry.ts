import { capitalised } from '../core/text';
import { AMOUNT } from './quantities';

export interface TypedItem {
  name: string;
  qty: string | null;
}

const MEASURES = 'mg|g|grams?|kgs?|kilos?|ml|cl|l|litres?|liters?|pints?|pts?|oz|lbs?|tsp|tbsp|cups?';
const PACKAGES =
  'packs?|packets?|tins?|cans?|jars?|bottles?|bags?|box(?:es)?|bunch(?:es)?|cartons?|tubs?|rolls?|loaf|loaves|punnets?|slices?|cloves?|dozen';
const UNIT = `(?:${MEASURES}|${PACKAGES})`;
const RANGE = `${AMOUNT}(?: ?[-–] ?${AMOUNT})?`;

// The space before the name is what keeps "7up" and "2% milk" whole.
const LEADING = new RegExp(`^((?:\\d+ ?[x×] ?)?${RANGE} ?${UNIT}|${RANGE})(?: ?[x×])? (?:of )?(.+)$`, 'i');
const TRAILING = new RegExp(`^(.+?),? (?:[x×] ?(\\d+)|(${RANGE} ?(?:${MEASURES})))$`, 'i');
const NAMES_WITH_A_NUMBER = /^(?:0\d|7 up\b|5 spice\b|\d+ in \d|\d+ ?%)/i;
const LIST_MARK = /^(?:[-–*•◦▪☐☑✓✔]\s*|\d+[.)]\s+)?(?:\[[ x]?\]\s*)?/i;

function splitQuantity(text: string): TypedItem {
  const leading = NAMES_WITH_A_NUMBER.test(text) ? null : LEADING.exec(text);
  if (leading?.[1] && leading[2]) return { name: leading[2], qty: leading[1] };
  const trailing = TRAILING.exec(text);
  return trailing?.[1] ? { name: trailing[1], qty: trailing[2] ?? trailing[3] ?? null } : { name: text, qty: null };
}

/** What was typed or pasted, as one item for each line. Bullets and numbering are dropped. */
export function parseTypedItems(typed: string): TypedItem[] {
  return typed
    .split(/[\r\n\u2028]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(LIST_MARK, ''))
    .filter((line) => line !== '')
    .map(splitQuantity)
    .map(({ name, qty }) => ({ name: name === name.toLowerCase() ? capitalised(name) : name, qty }));
}
