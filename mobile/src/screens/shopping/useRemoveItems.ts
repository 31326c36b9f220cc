import { counted, shorten } from '@porchlight/domain/core/text';
import { shoppingActions } from '@porchlight/domain/shopping/actions';
import { itemFields, type ShoppingItem } from '@porchlight/domain/shopping/item';
import { useMemo } from 'react';
import { toast } from '../../components/toast';
import { useAct } from '../../state/actions';

interface Removals {
  removeOne(item: ShoppingItem): Promise<void>;
  clearBought(items: readonly ShoppingItem[]): Promise<void>;
}

/** Both offer Undo, which adds the items again under new ids. */
export function useRemoveItems(): Removals {
  const act = useAct();
  return useMemo(() => {
    const offerUndo = (message: string, items: readonly ShoppingItem[]): void =>
      toast(message, {
        label: 'Undo',
        onPress: () => items.map((item) => act(shoppingActions.create, itemFields.parse(item))),
      });
    return {
      async removeOne(item) {
        if ((await act(shoppingActions.delete, item.id)) === null)
          offerUndo(`Removed: ${shorten(item.name, 40)}`, [item]);
      },
      async clearBought(items) {
        const result = await act(shoppingActions.clearBought, { ids: items.map((item) => item.id) });
        if (result === null) offerUndo(`Cleared ${counted(items.length, 'item')}`, items);
      },
    };
  }, [act]);
}
