import { mayChange } from '@porchlight/domain/core/action';
import { LIMITS } from '@porchlight/domain/core/limits';
import { byName } from '@porchlight/domain/core/text';
import { itemFavourites, shoppingItems, type Grouping, type ShoppingItem } from '@porchlight/domain/shopping/item';
import { groupItems } from '@porchlight/domain/shopping/listing';
import { thingOf } from '@porchlight/domain/shopping/names';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { LinkButton, RoundButton } from '../../components/Button';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { GroupedList, type Group } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { useHousehold } from '../../state/household';
import { useIsLoading, useRecords } from '../../state/records';
import { useRemembered } from '../../state/useRemembered';
import { AddItemField } from './AddItemField';
import { CardButton } from './CardButton';
import { GROUPINGS, UNLABELLED } from './groupings';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { LazyFavouritesSheet } from './lazyParts';
import { useRemoveItems } from './useRemoveItems';
import { useShoppingSummary } from './useShoppingSummary';

function useItemGroups(all: readonly ShoppingItem[], grouping: Grouping): Group<ShoppingItem>[] {
  const { me } = useHousehold();
  const { clearBought } = useRemoveItems();
  return useMemo(() => {
    const bought = all.filter((item) => item.bought).sort(byName);
    const clearable = bought.filter((item) => mayChange(me, shoppingItems, item)).slice(0, LIMITS.idsPerRequest);
    const open = groupItems(
      all.filter((item) => !item.bought),
      grouping,
    );
    const boughtHeading = (
      <Heading title={`Bought (${bought.length})`}>
        {clearable.length > 0 && <LinkButton label="Clear bought" onPress={() => clearBought(clearable)} />}
      </Heading>
    );
    return [
      ...open.map(({ label, items }) => ({
        key: `open ${label ?? ''}`,
        heading: (
          <Heading title={label ?? UNLABELLED[grouping]}>
            {grouping === 'store' && <CardButton store={label} isLabelled />}
          </Heading>
        ),
        items,
      })),
      { key: 'bought', heading: boughtHeading, items: bought },
    ];
  }, [all, grouping, me, clearBought]);
}

export function ShoppingPage(): ReactNode {
  const all = useRecords(shoppingItems);
  const remembered = useRecords(itemFavourites);
  const isLoading = useIsLoading(shoppingItems);
  const [grouping, setGrouping] = useRemembered<Grouping>('shopping.grouping', 'store');
  const [editing, setEditing] = useState<ShoppingItem | null>(null);
  const [showsFavourites, setShowsFavourites] = useState(false);
  const input = useRef<TextInput>(null);
  const starred = useMemo(() => new Set(remembered.filter((each) => each.starred).map(thingOf)), [remembered]);

  return (
    <Page
      title="Shopping"
      subtitle={useShoppingSummary()}
      actions={<RoundButton icon="star-outline" label="Favourites" onPress={() => setShowsFavourites(true)} />}
      isFixed
    >
      <GroupedList
        header={
          <>
            <AddItemField input={input} />
            {all.length > 0 && (
              <Segments label="Group by" options={GROUPINGS} value={grouping} onChange={setGrouping} />
            )}
          </>
        }
        groups={useItemGroups(all, grouping)}
        renderItem={(item) => (
          <ItemRow
            item={item}
            isStarred={starred.has(thingOf(item))}
            showsStore={grouping !== 'store'}
            onOpen={setEditing}
          />
        )}
        empty={
          isLoading ? (
            <Skeleton />
          ) : (
            <EmptyView
              icon="cart"
              hue="shopping"
              title="The list is empty"
              hint="Type “2 milk”, or paste a whole list."
              action={{ label: 'Add item', onPress: () => input.current?.focus() }}
            />
          )
        }
      />
      {editing && <ItemSheet item={editing} onClose={() => setEditing(null)} />}
      {showsFavourites && <LazyFavouritesSheet onClose={() => setShowsFavourites(false)} />}
    </Page>
  );
}
