import type { Row } from '@porchlight/domain/core/collection';
import { use, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../theme/scale';
import { useIsCramped } from '../theme/useIsCramped';
import { useIsWide } from '../theme/useIsWide';
import { ContentStyleContext } from './Page';
import { useListScrolling } from './useListScrolling';

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2 },
});

export function useTileColumns(): number {
  const isCramped = useIsCramped();
  return useIsWide() ? 3 : isCramped ? 1 : 2;
}

interface Props<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  /** How many rows fill a tall phone. No more are drawn at first. */
  rowsInView: number;
  header?: ReactElement;
  empty: ReactElement;
}

/** A scrolling page of tiles, in as many columns as the screen and the text size allow. */
export function TileGrid<Item extends Row>({ items, renderItem, rowsInView, header, empty }: Props<Item>): ReactNode {
  const columns = useTileColumns();
  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      columnWrapperStyle={columns > 1 && styles.row}
      renderItem={({ item }) => (
        <View style={columns > 1 && [styles.cell, { width: `${100 / columns}%` }]}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={use(ContentStyleContext)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={rowsInView - 1}
      {...useListScrolling()}
    />
  );
}
