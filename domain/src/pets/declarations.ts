import type { Declarations } from '../core/action';

export const petDeclarations: Declarations = [];
