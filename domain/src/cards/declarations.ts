import type { Declarations } from '../core/action';
import { cardActions } from './actions';
import { loyaltyCards } from './card';

export const cardDeclarations: Declarations = [[loyaltyCards, cardActions]];
