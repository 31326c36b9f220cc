import type { Declarations } from '../core/action';

export const noteDeclarations: Declarations = [];
