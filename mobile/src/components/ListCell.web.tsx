import { useEffect, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** A browser reports a row's new size but not its new place. A list that has lost track of those draws every row. */
export function ListCell(cell: ViewProps): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (!view.current?.offsetParent) return;
    const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = view.current;
    cell.onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent);
  });
  return <View ref={view} {...cell} />;
}
