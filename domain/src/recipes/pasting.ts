import { parseTypedItems, typedLines } from '../shopping/entry';
import type { Ingredient } from './recipe';

const INGREDIENTS_HEADING = /^(?:ingredients|(?:serves|servings|makes):? [\d –-]+):?$/i;
const STEP_HEADING = /^(?:step \d+\b[.:)]?\s*(?:[-–] )?|(?:method|directions|instructions|\d+[.)]?):?$)/i;

const PART_OF_A_FRUIT = /^((?:(?:finely )?grated )?(?:juice|zest)(?: (?:and|&) (?:juice|zest))?) of (.+)$/i;
const ROUGHLY = /^(?:about|around|roughly|approx(?:\.|imately)?) /i;
const NUMBERS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const NUMBER_IN_WORDS = new RegExp(
  `^(${NUMBERS.join('|')}) (?!(?:spice|and|or|to|half|thirds?|quarters?|hundred)\\b)`,
  'i',
);

/** "Juice of half a lemon" as "½ lemon (juice)", since only an amount that is told from the name can be scaled. */
function withAmountFirst(line: string): string {
  return line
    .replace(PART_OF_A_FRUIT, (_all, part: string, fruit: string) => `${fruit} (${part.toLowerCase()})`)
    .replace(ROUGHLY, '')
    .replace(/^(?:half|½|1\/2) an? /i, '½ ')
    .replace(NUMBER_IN_WORDS, (_all, word: string) => `${NUMBERS.indexOf(word.toLowerCase()) + 1} `);
}

function ingredientOn(line: string): Ingredient[] {
  const [found] = parseTypedItems(withAmountFirst(line));
  if (!found?.qty) return parseTypedItems(line);
  return [{ name: found.name, qty: ROUGHLY.test(line) ? `about ${found.qty}` : found.qty }];
}

/** An ingredient for each line, without the headings that a copy from a web page brings along. */
export function typedIngredients(typed: string): Ingredient[] {
  return typedLines(typed)
    .filter((line) => !INGREDIENTS_HEADING.test(line))
    .flatMap(ingredientOn);
}

/** A step for each line, without "Method", "1." or "Step 1". */
export function typedSteps(typed: string): string[] {
  return typedLines(typed).flatMap((line) => line.replace(STEP_HEADING, '') || []);
}
