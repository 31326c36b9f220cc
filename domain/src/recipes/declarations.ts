import type { Declarations } from '../core/action';
import { recipeActions } from './actions';
import { recipes } from './recipe';

export const recipeDeclarations: Declarations = [[recipes, recipeActions]];
