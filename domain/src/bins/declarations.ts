import type { Declarations } from '../core/action';
import { binActions } from './actions';
import { binTypes } from './binType';

export const binDeclarations: Declarations = [[binTypes, binActions]];
