/** Units that take a plural, as one and as many. */
const COUNTED = [
  ...['pack', 'packet', 'tin', 'can', 'jar', 'bottle', 'bag', 'carton', 'tub', 'roll', 'punnet', 'sachet']
    .concat('slice', 'clove', 'stick', 'sprig', 'rasher', 'handful', 'knob')
    .map((unit) => [unit, `${unit}s`]),
  ...['box', 'bunch', 'pinch', 'dash', 'splash'].map((unit) => [unit, `${unit}es`]),
  ['loaf', 'loaves'],
];
const SPELT_OUT = ['gram', 'kilo', 'litre', 'liter', 'pint', 'quart', 'gallon', 'ounce', 'pound']
  .concat('cup', 'teaspoon', 'tablespoon')
  .map((unit) => [unit, `${unit}s`]);

// Sources of patterns.
export const METRIC = '(?:mg|g|grams?|kgs?|kilos?|ml|cl|dl|l|litres?|liters?)';
export const MEASURE = `(?:${METRIC}|[pq]ts?|gal|(?:fl\\.? )?oz|lbs?|tsps?|tbsps?|${SPELT_OUT.flat().join('|')})`;
export const PACKAGE = `(?:dozen|${COUNTED.flat().join('|')})`;

const formsOf = (unit: string): string[] | undefined =>
  [...COUNTED, ...SPELT_OUT].find((forms) => forms.includes(unit.toLowerCase()));

/** "tin" for one or less, and "tins" for more. A word that isn't a known unit stays as it is. */
export function unitFor(amount: number, unit: string): string {
  return formsOf(unit)?.[amount > 1 ? 1 : 0] ?? unit;
}
