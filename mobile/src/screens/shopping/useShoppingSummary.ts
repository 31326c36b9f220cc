import { shoppingItems } from '@porchlight/domain/shopping/item';
import { useRecords } from '../../state/records';

export function useShoppingSummary(): string {
  const count = useRecords(shoppingItems).filter((item) => !item.bought).length;
  return count === 0 ? 'Nothing to buy' : `${count} to buy`;
}
