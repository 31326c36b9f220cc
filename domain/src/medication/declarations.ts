import type { Declarations } from '../core/action';

export const medicationDeclarations: Declarations = [];
