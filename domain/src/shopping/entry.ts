import { capitalised } from '../core/text';
import { AMOUNT, plainFractions } from './quantities';
import { MEASURE, PACKAGE } from './units';

export interface TypedItem {
  name: string;
  qty: string | null;
}

const RANGE = `${AMOUNT}(?:(?: ?[-–] ?| to | or )${AMOUNT})?`;
/** The end of "1 lb 2 oz". */
const OUNCES = `(?: ${AMOUNT} ?oz)?`;
/** The second half of "200g/7oz" and of "1 cup (240 ml)". */
const CONVERTED = `(?: ?/ ?${AMOUNT} ?${MEASURE}${OUNCES}| \\(${AMOUNT} ?${MEASURE}${OUNCES}\\))`;
/** "500 g", "2 x 400 g tins" and "3 heaped tbsp." */
const MEASURED = `(?:\\d+ ?[x×] ?)?${RANGE} ?(?:heaped |level )?${MEASURE}\\.?${OUNCES}${CONVERTED}?(?: ${PACKAGE})?`;
/** "2 tins", "1 (400 g) tin" and "a large handful" */
const PACKAGED = `(?:${RANGE} ?|a )(?:small |large |\\(?${AMOUNT} ?${MEASURE}\\)? )?${PACKAGE}`;
const QUANTITY = `${MEASURED}|${PACKAGED}|${RANGE}`;

// The space before the name is what keeps "7up" and "2% milk" whole.
const LEADING = new RegExp(`^(${MEASURED}|${PACKAGED}|${PACKAGE}(?= of )|${RANGE})(?: ?[x×])? (?:of )?(.+)$`, 'i');
const TRAILING = new RegExp(`^(.+?)[,:]? (?:[x×] ?(\\d+)|(${RANGE} ?${MEASURE}))$`, 'i');
/** "eggs (6)" and "mince - 500 g" */
const SET_APART = new RegExp(`^(.+?) (?:\\((${QUANTITY})\\)|[-–] (${QUANTITY}))$`, 'i');
const NAMES_WITH_A_NUMBER = /^(?:0\d|7 up\b|5 spice\b|\d+ in \d|\d+ ?%)/i;
/** No amount is this long, and the patterns would be slow to find that out. */
const BARCODE = /\d{8}/;
const LIST_MARK = /^(?:[-–*•◦▪▢☐☑✓✔]\s*|\d+[.)]\s+)?(?:\[[ x]?\]\s*)?/i;

function splitQuantity(text: string): TypedItem {
  if (BARCODE.test(text)) return { name: text, qty: null };
  const leading = NAMES_WITH_A_NUMBER.test(text) ? null : LEADING.exec(text);
  if (leading?.[1] && leading[2]) return { name: leading[2], qty: leading[1] };
  const trailing = SET_APART.exec(text) ?? TRAILING.exec(text);
  return trailing?.[1] ? { name: trailing[1], qty: trailing[2] ?? trailing[3] ?? null } : { name: text, qty: null };
}

/** The lines of what was typed or pasted. Blank ones, bullets and numbering are dropped. */
export function typedLines(typed: string): string[] {
  return typed
    .split(/[\r\n\u2028]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(LIST_MARK, ''))
    .filter((line) => line !== '');
}

/** Leaves a name such as "iPhone cable" alone. */
export function asListed(name: string): string {
  return name === name.toLowerCase() ? capitalised(name) : name;
}

/** What was typed or pasted, as one item for each line. */
export function parseTypedItems(typed: string): TypedItem[] {
  return typedLines(plainFractions(typed))
    .map(splitQuantity)
    .map(({ name, qty }) => ({ name: asListed(name), qty }));
}
