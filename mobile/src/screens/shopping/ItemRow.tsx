import { mayChange } from '@porchlight/domain/core/action';
import { favouriteActions, shoppingActions } from '@porchlight/domain/shopping/actions';
import { shoppingItems, type ShoppingItem } from '@porchlight/domain/shopping/item';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Inline } from '../../components/layout';
import { Row } from '../../components/Row';
import { ignoreSecondTap } from '../../components/TapShield';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { CardButton } from './CardButton';

const styles = StyleSheet.create({ title: { alignItems: 'baseline' } });

export function StarButton({ name, isStarred }: { name: string; isStarred: boolean }): ReactNode {
  const act = useAct();
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      tone={isStarred ? 'star' : 'soft'}
      label={isStarred ? `Unstar ${name}` : `Star ${name}`}
      onPress={() => act(favouriteActions.create, { name, starred: !isStarred })}
    />
  );
}

interface Props {
  item: ShoppingItem;
  isStarred: boolean;
  /** False under a store's own heading. */
  showsStore: boolean;
  onOpen(item: ShoppingItem): void;
}

export const ItemRow = memo(function ItemRow({ item, isStarred, showsStore, onOpen }: Props): ReactNode {
  const act = useAct();
  const { id, name, qty, bought, store } = item;
  const { me } = useHousehold();
  function toggle(): unknown {
    ignoreSecondTap();
    return bought ? act(shoppingActions.edit, id, { bought: false }) : act(shoppingActions.buy, id, { seen: qty });
  }
  return (
    <Row
      before={<Tick label={name} value={bought} onChange={toggle} />}
      title={
        <Inline wraps style={styles.title}>
          <Text type={bought ? 'body' : 'strong'} tone={bought ? 'faint' : 'ink'} isStruck={bought} lines={3}>
            {name}
          </Text>
          {qty !== null && (
            <Text type="small" tone="soft" lines={2}>
              {qty}
            </Text>
          )}
        </Inline>
      }
      detail={showsStore && !bought && <Facts facts={[store]} lines={1} />}
      trailing={null}
      after={
        !bought && (
          <>
            {showsStore && <CardButton store={store} />}
            <StarButton name={name} isStarred={isStarred} />
          </>
        )
      }
      onPress={mayChange(me, shoppingItems, item) ? () => onOpen(item) : undefined}
    />
  );
});
