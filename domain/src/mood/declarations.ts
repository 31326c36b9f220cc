import type { Declarations } from '../core/action';
import { moodActions } from './actions';
import { moods } from './mood';

export const moodDeclarations: Declarations = [[moods, moodActions]];
