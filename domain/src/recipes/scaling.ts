import { AMOUNT, amountValue, asFraction, plainFractions } from '../shopping/quantities';
import { MEASURE, METRIC, PACKAGE, unitFor } from '../shopping/units';
import type { Ingredient, Recipe } from './recipe';

/** An amount or a range, and the word after it. */
const PART = new RegExp(`(${AMOUNT})(?:( ?[-–—] ?| to | or )(${AMOUNT}))?( ?)((?:fl\\.? ?)?[a-z]*)`, 'gi');
/** "1 500 g" and "1.500 g". No kitchen weighs to a thousandth of a gram. */
const THOUSANDS = /^([1-9]\d?)[ .](?=\d{3} ?(?:g|grams|ml)$)/i;
/** "400 g tin" is one tin, and not an amount that can grow. */
const ONE_SIZED_PACKAGE = new RegExp(`^(?=${AMOUNT} ?${MEASURE}\\b.* ${PACKAGE}$)`, 'i');
const COUNT_OF_PACKAGES = new RegExp(`^(${AMOUNT})( ?[x×(].* | small | large )(${PACKAGE})$`, 'i');
const IS_METRIC = new RegExp(`^${METRIC}$`, 'i');
const IS_MEASURE = new RegExp(`^${MEASURE}$`, 'i');

/** In the style of the original: decimals for metric units, fractions for spoons and eggs, and a decimal comma kept. */
function scaleAmount(amount: string, factor: number, unit: string): string {
  const original = amountValue(amount);
  const value = original * factor;
  const point = Number.isInteger(original) ? undefined : /[.,]/.exec(amount)?.[0];
  const fraction = point || IS_METRIC.test(unit) ? undefined : asFraction(value);
  const rounded = value >= 100 ? Math.round(value) : Number(value.toPrecision(3));
  return fraction ?? String(rounded).replace('.', point ?? '.');
}

/**
 * Both halves of "1 cup (240 ml)" grow, but the tins of "2 x 400 g tins" stay the size that they are sold in. Words
 * without a number, such as "a pinch", are left alone.
 */
export function scaleQuantity(qty: string, factor: number): string {
  if (factor === 1) return qty;
  const terms = plainFractions(qty)
    .replace(/\s+/g, ' ')
    .replace(THOUSANDS, '$1')
    .replace(ONE_SIZED_PACKAGE, '1 x ')
    .split(/(\+| plus )/);
  return terms
    .map((term) => scaleTerm(term, factor))
    .join('')
    .replace(
      COUNT_OF_PACKAGES,
      (_all, count: string, size: string, unit: string) => count + size + unitFor(amountValue(count), unit),
    );
}

function scaleTerm(term: string, factor: number): string {
  let firstUnit: string | undefined;
  return term.replace(PART, (part, low: string, dash = '', high: string | undefined, gap: string, unit: string) => {
    if (firstUnit !== undefined && !(IS_MEASURE.test(firstUnit) && IS_MEASURE.test(unit))) return part;
    firstUnit ??= unit;
    const amounts = (high ? [low, high] : [low]).map((amount) => scaleAmount(amount, factor, unit));
    return amounts.join(dash) + gap + unitFor(amountValue(high ?? low) * factor, unit);
  });
}

export function ingredientsFor(recipe: Pick<Recipe, 'ingredients' | 'servings'>, servings: number): Ingredient[] {
  const factor = servings / recipe.servings;
  return recipe.ingredients.map(({ name, qty }) => ({ name, qty: qty && scaleQuantity(qty, factor) }));
}
