import type { Declarations } from '../core/action';

export const moodDeclarations: Declarations = [];
