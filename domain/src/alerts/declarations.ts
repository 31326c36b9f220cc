import type { Declarations } from '../core/action';

export const noticeDeclarations: Declarations = [];
