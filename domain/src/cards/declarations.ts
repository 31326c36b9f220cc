import type { Declarations } from '../core/action';

export const cardDeclarations: Declarations = [];
