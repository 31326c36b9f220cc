import { counted } from '@porchlight/domain/core/text';
import { recipes } from '@porchlight/domain/recipes/recipe';
import { useRecords } from '../../state/records';

export function useRecipeSummary(): string {
  const { length } = useRecords(recipes);
  return length === 0 ? 'No recipes yet' : counted(length, 'recipe');
}
