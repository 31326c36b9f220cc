import type { Declarations } from '../core/action';

export const parcelDeclarations: Declarations = [];
