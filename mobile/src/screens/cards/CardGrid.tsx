import type { LoyaltyCard } from '@porchlight/domain/cards/card';
import { shapeOf } from '@porchlight/domain/cards/formats';
import { byStore, storeKey } from '@porchlight/domain/cards/stores';
import { groupBy } from '@porchlight/domain/core/lists';
import { use, useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { ContentStyleContext } from '../../components/Page';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { cardGround, PRINT } from '../../theme/cardColours';
import { useLook } from '../../theme/look';
import { radius, shadow, space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';

/** At the usual text size. Any narrower, and a store's name would break in the middle of a word. */
const TWO_COLUMNS_FROM = 300;

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2 },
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

function useColumns(): number {
  const screen = useWindowDimensions();
  const textScale = useLook().fontScale * screen.fontScale;
  return useIsWide() ? 3 : screen.width >= TWO_COLUMNS_FROM * textScale ? 2 : 1;
}

interface Props {
  cards: readonly LoyaltyCard[];
  header?: ReactElement;
  empty: ReactElement;
}

export function CardGrid({ cards, header, empty }: Props): ReactNode {
  const columns = useColumns();
  const tiles = useMemo(
    () =>
      [...groupBy([...cards].sort(byStore), ({ store }) => storeKey(store)).values()].flatMap((same) =>
        same.map((card) => ({ key: card.id, card, showsOwner: same.length > 1 })),
      ),
    [cards],
  );
  return (
    <FlatList
      key={columns}
      data={tiles}
      numColumns={columns}
      columnWrapperStyle={columns > 1 && styles.row}
      renderItem={({ item }) => (
        <View style={columns > 1 && [styles.cell, { width: `${100 / columns}%` }]}>
          <CardTile card={item.card} showsOwner={item.showsOwner} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={use(ContentStyleContext)}
      keyboardShouldPersistTaps="handled"
    />
  );
}
