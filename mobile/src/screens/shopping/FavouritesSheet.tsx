import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { byName } from '@porchlight/domain/core/text';
import { shoppingActions } from '@porchlight/domain/shopping/actions';
import { itemFavourites, shoppingItems, type ItemFavourite } from '@porchlight/domain/shopping/item';
import { thingOf } from '@porchlight/domain/shopping/names';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pill } from '../../components/Chip';
import { EmptyView } from '../../components/EmptyView';
import { Facts } from '../../components/Facts';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Backdrop, SheetHead } from '../../components/Sheet';
import { SheetLayer } from '../../components/SheetLayer';
import { useAct } from '../../state/actions';
import { useRecords } from '../../state/records';
import { themed, useLook } from '../../theme/look';
import { pageWidth, radius, space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';
import { StarButton } from './ItemRow';

const SNAP_POINTS = ['60%', '90%'];

const useStyles = themed(({ colours }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colours.scrim },
  column: { flex: 1, width: '100%', maxWidth: pageWidth.form, pointerEvents: 'box-none', outlineWidth: 0 },
  panel: { backgroundColor: colours.card, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    marginBottom: -space.sm,
    borderRadius: radius.pill,
    backgroundColor: colours.line,
  },
}));

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function FavouriteRow({ favourite, isListed }: { favourite: ItemFavourite; isListed: boolean }): ReactNode {
  const act = useAct();
  const { hues } = useLook();
  const { name, store, category, starred } = favourite;
  const listedMark = useIsCramped() ? (
    <Icon name="checkmark" label="On the list" colour={hues.good.strong} size={28} />
  ) : (
    <Pill label="On the list" icon="checkmark" hue={hues.good} />
  );
  return (
    <Row
      before={<StarButton name={name} isStarred={starred} />}
      title={name}
      label={`Add ${name}`}
      detail={<Facts facts={[store, category]} lines={1} />}
      trailing={isListed ? listedMark : <Icon name="add-circle" tone="accent" size={28} />}
      onPress={isListed ? undefined : () => act(shoppingActions.create, { name })}
    />
  );
}

export function FavouritesSheet({ onClose }: { onClose(): void }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const remembered = useRecords(itemFavourites);
  const listed = new Set(
    useRecords(shoppingItems)
      .filter((item) => !item.bought)
      .map(thingOf),
  );
  // One unstarred by a slip stays in view until the sheet closes, so that it can be starred again.
  const [starredAtFirst] = useState(() => new Set(remembered.filter((each) => each.starred).map((each) => each.id)));
  const favourites = remembered.filter((each) => each.starred || starredAtFirst.has(each.id)).sort(byName);
  return (
    <SheetLayer title="Favourites" onClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Backdrop onClose={onClose} />
        {/* It takes the first focus, or a browser would scroll the page to a button that is still sliding in. */}
        <View tabIndex={-1} style={styles.column}>
          <BottomSheet
            snapPoints={SNAP_POINTS}
            enableDynamicSizing={false}
            enablePanDownToClose
            onClose={onClose}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={Handle}
            style={styles.panel}
          >
            <SheetHead title="Favourites" onClose={onClose} />
            <BottomSheetFlatList
              data={favourites}
              renderItem={({ item }: { item: ItemFavourite }) => (
                <FavouriteRow favourite={item} isListed={listed.has(thingOf(item))} />
              )}
              ListEmptyComponent={
                <EmptyView
                  icon="star"
                  hue="notes"
                  title="No favourites yet"
                  hint="Star what you buy often, then add it here with one tap."
                />
              }
              contentContainerStyle={{ paddingBottom: bottom + space.lg }}
            />
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </SheetLayer>
  );
}
