import type { Collection } from '../core/collection';
import { pets } from '../pets/pet';
import { recipes } from '../recipes/recipe';
import type { Pictured } from './photo';

export const PICTURED: readonly Collection<Pictured>[] = [pets, recipes];
