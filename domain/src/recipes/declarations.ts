import type { Declarations } from '../core/action';

export const recipeDeclarations: Declarations = [];
