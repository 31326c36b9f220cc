import type { Section } from '../../navigation/section';
import { EditRecipePage, NewRecipePage } from './RecipeEditor';
import { RecipePage } from './RecipePage';
import { RecipesPage } from './RecipesPage';
import { useRecipeSummary } from './useRecipeSummary';

declare module '../../navigation/section' {
  interface RouteParams {
    Recipes: undefined;
    NewRecipe: undefined;
    Recipe: { id: string };
    EditRecipe: { id: string };
  }
}

export const recipesSection: Section = {
  module: 'recipes',
  title: 'Recipes',
  icon: 'restaurant',
  pages: [
    { name: 'Recipes', path: 'recipes', page: () => RecipesPage },
    { name: 'NewRecipe', path: 'recipes/new', page: () => NewRecipePage, coversTabs: true },
    { name: 'Recipe', path: 'recipes/:id', page: () => RecipePage },
    { name: 'EditRecipe', path: 'recipes/:id/edit', page: () => EditRecipePage, coversTabs: true },
  ],
  useSummary: useRecipeSummary,
};
