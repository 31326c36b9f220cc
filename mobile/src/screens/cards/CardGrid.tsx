import type { LoyaltyCard } from '@porchlight/domain/cards/card';
import { shapeOf } from '@porchlight/domain/cards/formats';
import { byStore, storeKey } from '@porchlight/domain/cards/stores';
import { groupBy } from '@porchlight/domain/core/lists';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { cardGround, PRINT } from '../../theme/cardColours';
import { radius, shadow, space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 108,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.lg - 2,
    borderRadius: radius.lg,
    boxShadow: shadow.lifted,
  },
  broad: { minHeight: 136 },
});

/** `showsOwner` tells apart two cards for one store. */
function CardTile({ card, showsOwner }: { card: LoyaltyCard; showsOwner: boolean }): ReactNode {
  const { id, store, code, format, colour, shared, ownerId } = card;
  const { person } = useHousehold();
  const owner = showsOwner ? person(ownerId)?.displayName : undefined;
  const ending = [...(format === 'codabar' ? code.slice(1, -1) : code)].slice(-4).join('');
  return (
    <Tap
      label={[store, owner, `ending ${ending}`, !shared && 'only you can see it'].filter(Boolean).join(', ')}
      onPress={() => go('Card', { id })}
      style={[styles.tile, useIsWide() && styles.broad, { backgroundColor: cardGround(colour) }]}
    >
      <View>
        <Text type="subheading" colour={PRINT.paper} lines={2}>
          {store}
        </Text>
        {owner !== undefined && (
          <Text type="small" colour={PRINT.paper} lines={1}>
            {owner}
          </Text>
        )}
      </View>
      <Inline gap="xs">
        <Text type="small" colour={PRINT.paper} lines={1} style={layout.fill}>
          •••• {ending}
        </Text>
        <Icon
          name={!shared ? 'lock-closed' : shapeOf(format) === 'square' ? 'qr-code-outline' : 'barcode-outline'}
          colour={PRINT.paper}
          size={18}
        />
      </Inline>
    </Tap>
  );
}

interface Props {
  cards: readonly LoyaltyCard[];
  header?: ReactElement;
  empty: ReactElement;
}

export function CardGrid({ cards, header, empty }: Props): ReactNode {
  const tiles = useMemo(
    () =>
      [...groupBy([...cards].sort(byStore), ({ store }) => storeKey(store)).values()].flatMap((same) =>
        same.map((card) => ({ id: card.id, card, showsOwner: same.length > 1 })),
      ),
    [cards],
  );
  return (
    <TileGrid
      items={tiles}
      renderItem={(tile) => <CardTile {...tile} />}
      rowsInView={8}
      header={header}
      empty={empty}
    />
  );
}
