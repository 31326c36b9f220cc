import type { Declarations } from '../core/action';
import { petActions, vaccineActions, weightActions } from './actions';
import { pets } from './pet';
import { vaccines } from './vaccine';
import { weightEntries } from './weight';

export const petDeclarations: Declarations = [
  [pets, petActions],
  [vaccines, vaccineActions],
  [weightEntries, weightActions],
];
