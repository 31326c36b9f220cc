import { entryOf } from '../core/lists';
import { compareText, fold, foldedName, searchFor } from '../core/text';
import { asGrocery } from './groceries';
import type { Recipe } from './recipe';

const searchable = new WeakMap<Recipe, { title: string; all: string }>();

function wordsOf(recipe: Recipe): { title: string; all: string } {
  return entryOf(searchable, recipe, () => {
    const title = fold(recipe.title);
    return { title, all: [title, ...recipe.ingredients.map(foldedName)].join('\n') };
  });
}

/** From A to Z, with those found by their title before those found by an ingredient. */
export function findRecipes(all: readonly Recipe[], query: string): Recipe[] {
  const matches = searchFor(query);
  const rank = (recipe: Recipe): number => (matches(wordsOf(recipe).title) ? 0 : 1);
  return all
    .filter((recipe) => matches(wordsOf(recipe).all))
    .sort((a, b) => rank(a) - rank(b) || compareText(wordsOf(a).title, wordsOf(b).title));
}

/** The ingredients that explain why a recipe was found, when its title doesn't. */
export function foundBy(recipe: Recipe, query: string): string[] {
  const words = fold(query)
    .split(' ')
    .filter((word) => !wordsOf(recipe).title.includes(word));
  return recipe.ingredients
    .filter((ingredient) => words.some((word) => foldedName(ingredient).includes(word)))
    .map((ingredient) => asGrocery(ingredient).name);
}
