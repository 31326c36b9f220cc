import type { Declarations } from '../core/action';
import { doseLogActions, medicationActions } from './actions';
import { doseLogs, medications } from './medication';

export const medicationDeclarations: Declarations = [
  [medications, medicationActions],
  [doseLogs, doseLogActions],
];
