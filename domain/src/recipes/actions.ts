import { ActionsOn } from '../core/action';
import * as field from '../core/fields';
import { notAllowed } from '../core/refusal';
import { recipeFields, recipes, USUAL_SERVINGS } from './recipe';

const newRecipe = recipeFields.partial().extend({ id: field.id.optional(), title: recipeFields.shape.title });
const on = new ActionsOn(recipes);

export const recipeActions = {
  create: on.create(newRecipe, (input, { spaceId, actor }) => ({
    photoPath: null,
    servings: USUAL_SERVINGS,
    ingredients: [],
    steps: [],
    visibility: 'shared',
    ...input,
    householdId: spaceId,
    ownerId: actor.userId,
  })),
  edit: on.edit(recipeFields.partial(), (recipe, before, { actor }) => {
    if (recipe.visibility !== before.visibility && recipe.ownerId !== actor.userId)
      throw notAllowed('Only the person who added a recipe can make it personal.');
    return recipe;
  }),
  delete: on.delete(),
};
