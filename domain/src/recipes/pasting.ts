import { parseTypedItems, typedLines } from '../shopping/entry';
import type { Ingredient } from './recipe';

const INGREDIENTS_HEADING = /^ingredients:?$/i;
const STEP_HEADING = /^(?:step \d+\b[.:)]?\s*(?:[-–] )?|(?:method|directions|instructions|\d+[.)]?):?$)/i;

/** An ingredient for each line, without the heading that a copy from a web page brings along. */
export function typedIngredients(typed: string): Ingredient[] {
  return parseTypedItems(typed).filter(({ name }) => !INGREDIENTS_HEADING.test(name));
}

/** A step for each line, without "Method", "1." or "Step 1". */
export function typedSteps(typed: string): string[] {
  return typedLines(typed).flatMap((line) => line.replace(STEP_HEADING, '') || []);
}
