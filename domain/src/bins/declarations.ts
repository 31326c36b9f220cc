import type { Declarations } from '../core/action';

export const binDeclarations: Declarations = [];
