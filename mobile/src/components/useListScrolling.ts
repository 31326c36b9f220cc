import { useState } from 'react';
import type { FlatListProps } from 'react-native';
import { useHeaderRule } from './HeaderRule';
import { ListCell } from './ListCell';

interface Scrolling extends Pick<FlatListProps<unknown>, 'onScroll' | 'windowSize'> {
  CellRendererComponent: typeof ListCell;
}

/** For a long list under a page's header. At its top, where searching happens, it draws little more than is in view. */
export function useListScrolling(): Scrolling {
  const moveRule = useHeaderRule();
  const [isAtTop, setAtTop] = useState(true);
  return {
    CellRendererComponent: ListCell,
    windowSize: isAtTop ? 1.6 : 5,
    onScroll(event) {
      moveRule(event);
      setAtTop(event.nativeEvent.contentOffset.y <= 0);
    },
  };
}
