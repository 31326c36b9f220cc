import { z } from 'zod';
import { inHousehold, ownerIfPersonal, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { photoPath } from '../photos/photo';

export const RECIPE_LIMITS = { servings: 200, ingredients: 100, steps: 100, step: 2000 } as const;
export const USUAL_SERVINGS = 4;

const SERVINGS_RANGE = `Enter a whole number from 1 to ${RECIPE_LIMITS.servings}.`;

/** A program may well send two eggs as the number 2. */
const qty = z.preprocess(
  (given: string | number | null) => (typeof given === 'number' ? String(given) : given),
  field.orNull(field.line()),
);

export const ingredientSchema = z.object(
  { name: field.name('Say what the ingredient is.'), qty: qty.default(null) },
  'An ingredient has a name and a qty.',
);
export type Ingredient = z.output<typeof ingredientSchema>;

export const stepSchema = field.text(RECIPE_LIMITS.step).trim().min(1, 'A step can’t be empty.');

export const recipeFields = z.object({
  title: field.name('Give the recipe a title.'),
  photoPath,
  servings: z.int(SERVINGS_RANGE).min(1, SERVINGS_RANGE).max(RECIPE_LIMITS.servings, SERVINGS_RANGE),
  ingredients: z
    .array(ingredientSchema)
    .max(RECIPE_LIMITS.ingredients, `A recipe can have up to ${RECIPE_LIMITS.ingredients} ingredients.`),
  steps: z.array(stepSchema).max(RECIPE_LIMITS.steps, `A recipe can have up to ${RECIPE_LIMITS.steps} steps.`),
  visibility: field.visibility,
});

const recipeSchema = recipeFields.extend({ ...inHousehold, ownerId: field.id });
export type Recipe = z.output<typeof recipeSchema>;

export const recipes: Collection<Recipe> = {
  name: 'recipes',
  noun: 'recipe',
  space: 'household',
  module: 'recipes',
  schema: recipeSchema,
  event: () => 'recipe.changed',
  privateTo: ownerIfPersonal,
  author: (recipe) => recipe.ownerId,
};
