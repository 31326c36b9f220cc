import { createContext, use, useEffect, type ReactNode } from 'react';
import { Animated, type ScrollViewProps } from 'react-native';
import { themed } from '../theme/look';
import { space } from '../theme/scale';

/** The opacity of the line under a page's header. */
export const HeaderRuleContext = createContext<Animated.Value | null>(null);

const useStyles = themed(({ colours }) => ({
  rule: { height: 1, marginTop: -1, backgroundColor: colours.line },
}));

/** Gives content an edge to pass beneath, once it has scrolled. */
export function HeaderRule({ opacity }: { opacity: Animated.Value }): ReactNode {
  return <Animated.View style={[useStyles().rule, { opacity }]} />;
}

/** The `onScroll` for whatever scrolls directly under a page's header. */
export function useHeaderRule(): NonNullable<ScrollViewProps['onScroll']> {
  const opacity = use(HeaderRuleContext);
  useEffect(() => () => opacity?.setValue(0), [opacity]);
  return ({ nativeEvent }) => opacity?.setValue(nativeEvent.contentOffset.y > space.xs ? 1 : 0);
}
