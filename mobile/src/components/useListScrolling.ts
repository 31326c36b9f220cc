import { useState } from 'react';
import type { FlatListProps } from 'react-native';
import { useHeaderRule } from './HeaderRule';

/** For a long list under a page's header. At its top, where searching happens, it draws little more than is in view. */
export function useListScrolling(): Pick<FlatListProps<unknown>, 'onScroll' | 'windowSize'> {
  const moveRule = useHeaderRule();
  const [isAtTop, setAtTop] = useState(true);
  return {
    windowSize: isAtTop ? 1.6 : 5,
    onScroll(event) {
      moveRule(event);
      setAtTop(event.nativeEvent.contentOffset.y <= 0);
    },
  };
}
