import type { Declarations } from '../core/action';

export const chatDeclarations: Declarations = [];
