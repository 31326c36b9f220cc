import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';

const RevealContext = createContext<((view: View) => void) | undefined>(undefined);

interface Props extends Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The part of a page or sheet that scrolls. */
export function Scroller({ style, onScroll, children, ...measuring }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const reveal = useCallback((view: View) => {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_left, top, _across, room) =>
      view.measureInWindow((_x, y, _width, height) => {
        if (y < top || y + height > top + room)
          scroller.current?.scrollTo({ y: scrolled.current + y - top - room / 2 });
      }),
    );
  }, []);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={style}
      {...measuring}
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrolled.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** Scrolls into view when it appears: for a complaint, which may be a long way from the button that caused it. */
export function Revealed({ children }: { children: ReactNode }): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (view.current) reveal?.(view.current);
  }, [reveal]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
