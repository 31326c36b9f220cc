import type { Note } from '@porchlight/domain/notes/note';
import { FlashList } from '@shopify/flash-list';
import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OrderedCell } from '../../components/OrderedCell';
import { ContentStyleContext } from '../../components/Page';
import { useLook } from '../../theme/look';
import { pageWidth, space } from '../../theme/scale';
import { NotePreview } from './NotePreview';

const NARROWEST_CARD = 150;
const MOST_COLUMNS = 3;
/** An edited note moves to the top, and the list must not follow the one that was there. */
const FROM_THE_TOP = { disabled: true };

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: pageWidth.usual, alignSelf: 'center' },
});

/** Previews in staggered columns. Only those near the screen are drawn. Its page is `isFixed`. */
export function NoteBoard({ notes }: { notes: readonly Note[] }): ReactNode {
  const fitting = Math.floor(useWindowDimensions().width / (NARROWEST_CARD * useLook().fontScale));
  const { paddingBottom } = use(ContentStyleContext);
  return (
    <View style={styles.column}>
      <FlashList
        masonry
        numColumns={Math.max(1, Math.min(MOST_COLUMNS, fitting))}
        data={notes}
        keyExtractor={({ id }) => id}
        CellRendererComponent={OrderedCell}
        renderItem={({ item }) => <NotePreview note={item} />}
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={{ paddingHorizontal: space.lg - space.md / 2, paddingBottom }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
