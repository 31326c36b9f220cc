import { use, useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { themed } from '../theme/look';
import { radius, space } from '../theme/scale';
import { Stack } from './layout';
import { ContentStyleContext } from './Page';
import { useListScrolling } from './useListScrolling';

export interface Group<Item> {
  key: string;
  heading?: ReactNode;
  items: readonly Item[];
}

type Line<Item> = { key: string; heading: ReactNode } | { key: string; item: Item; isFirst: boolean; isLast: boolean };

interface Props<Item> {
  groups: readonly Group<Item>[];
  renderItem(item: Item): ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

const useStyles = themed(({ colours }) => ({
  content: { gap: 0 },
  heading: { paddingTop: space.md },
  item: { backgroundColor: colours.card, borderColor: colours.line, borderWidth: 1, borderTopWidth: 0 },
  first: { marginTop: space.md, borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  topmost: { marginTop: 0, paddingTop: 0 },
  empty: { flexGrow: 1, paddingTop: space.md },
}));

/** Cards of rows under headings. Only what is near the screen is drawn, so it may be any length. Its page is `isFixed`. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
  header,
  footer,
  empty,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const lines = useMemo(() => {
    const all: Line<Item>[] = [];
    for (const { key, heading, items } of groups) {
      if (heading && items.length > 0) all.push({ key: `heading ${key}`, heading });
      items.forEach((item, index) =>
        all.push({ key: item.id, item, isFirst: index === 0, isLast: index === items.length - 1 }),
      );
    }
    return all;
  }, [groups]);
  return (
    <FlatList
      data={lines}
      renderItem={({ item: line, index }) => {
        const topmost = index === 0 && !header && styles.topmost;
        return 'item' in line ? (
          <View style={[styles.item, line.isFirst && styles.first, line.isLast && styles.last, topmost]}>
            {renderItem(line.item)}
          </View>
        ) : (
          <View style={[styles.heading, topmost]}>{line.heading}</View>
        );
      }}
      ListHeaderComponent={<Stack>{header}</Stack>}
      ListFooterComponent={footer ? <Stack style={styles.heading}>{footer}</Stack> : undefined}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      contentContainerStyle={{ ...use(ContentStyleContext), ...styles.content }}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={10}
      maxToRenderPerBatch={8}
      {...useListScrolling()}
    />
  );
}
