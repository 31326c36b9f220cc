import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** FlashList reuses its rows out of order. This, with a rule in index.html, tells a browser's keyboard and screen reader the true one. */
export function OrderedCell({ index, ...cell }: ViewProps & { index: number }): ReactNode {
  const ordered: object | false = Platform.OS === 'web' && {
    dataSet: { ordered: true },
    style: [cell.style, { readingOrder: String(index) }],
  };
  return <View {...cell} {...ordered} />;
}
