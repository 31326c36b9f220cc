import type { Declarations } from '../core/action';
import { noteActions, noteGroupActions } from './actions';
import { noteGroups, notes } from './note';

export const noteDeclarations: Declarations = [
  [noteGroups, noteGroupActions],
  [notes, noteActions],
];
