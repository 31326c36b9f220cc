import { field } from '../controls';
import type { Stop } from './stop';

export const RECIPES_STOPS: Stop[] = [
  ['recipes', '/recipes'],
  ['recipes-search', '/recipes', (page) => field(page, 'Search recipes').fill('garlic')],
  ['recipe', '/recipes', 'tarka dal', 'More servings', 'More servings'],
  ['recipe-steps', '/recipes', 'tarka dal', (page) => page.getByRole('checkbox', { name: /^Step 1/ }).click()],
  ['recipe-without-photo', '/recipes', 'Apple crumble'],
  ['recipe-shopping', '/recipes', 'Apple crumble', 'Add ingredients to shopping'],
  ['recipe-new', '/recipes/new'],
  ['recipe-editor', '/recipes', 'tarka dal', 'Edit recipe'],
  ['recipe-editor-steps', '/recipes', 'tarka dal', 'Edit recipe', (page) => field(page, 'Add a step').focus()],
];
