import { use, useCallback, useRef } from 'react';
import { BackContext } from './Page';

/** For an editor that doesn't always go back when it closes. Give `leave` to a `BackContext` around it. */
export function useWayOut(): [leave: () => void, leaveBy: (way: () => void) => void] {
  const goBack = use(BackContext);
  const chosen = useRef<() => void>(undefined);
  return [
    useCallback(() => (chosen.current ?? goBack)?.(), [goBack]),
    useCallback((way) => void (chosen.current = way), []),
  ];
}
