import { asListed, type TypedItem } from '../shopping/entry';
import type { Ingredient } from './recipe';

const PREPARED =
  'chopped|sliced|diced|minced|grated|crushed|peeled|halved|quartered|cubed|shredded|trimmed|deseeded|cored|mashed|' +
  'melted|softened|beaten|sifted|drained|rinsed|juiced|zested|torn|cut';
const COOKS_NOTE = new RegExp(
  `(?:(?:, | \\()(?:(?:\\w+ly )?(?:${PREPARED})|plus|for|at room|optional|juice|zest)|,? \\(?to (?:taste|serve))\\b.*$`,
  'i',
);

/** "Onions, finely chopped" are bought as "Onions", so that they join the onions already on the list. */
export function asGrocery({ name, qty }: Ingredient): TypedItem {
  return { name: asListed(name.replace(COOKS_NOTE, '') || name), qty };
}

/** A line such as "For the sauce:", which names a part of the list and is nothing to buy. */
export function isSubheading({ name, qty }: Ingredient): boolean {
  return qty === null && /:$|^for the [^:,]+$|^to (?:serve|decorate|garnish)$/i.test(name);
}

export function groceriesFor(ingredients: readonly Ingredient[]): TypedItem[] {
  return ingredients.filter((ingredient) => !isSubheading(ingredient)).map(asGrocery);
}

export function comesFromTheTap({ name }: TypedItem): boolean {
  return /^(?:(?:cold|warm|lukewarm|hot|boiling) )?water$/i.test(name);
}
