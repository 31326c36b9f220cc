import { createContext, use, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { NARROW_UNDER, pageWidth, reach, space, type TypeName } from '../theme/scale';
import { Button, RoundButton, type ButtonAction } from './Button';
import { HeaderRule, HeaderRuleContext, useHeaderRule } from './HeaderRule';
import { Inline, layout } from './layout';
import { Scroller } from './Scroller';
import { Text } from './Text';

/** How to leave the page. It is absent for the pages that the tabs lead to. */
export const BackContext = createContext<(() => void) | undefined>(undefined);

/** The padding and width of a page's content, for a list that does its own scrolling. */
export const ContentStyleContext = createContext<ViewStyle>({});

export interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** Above the title. */
  overline?: ReactNode;
  /** Round buttons, at the right of the header. */
  actions?: ReactNode;
  /** The floating add button. Leave it out while an empty view offers its own. */
  add?: ButtonAction | false;
  width?: keyof typeof pageWidth;
  /** For children that scroll by themselves, such as a `GroupedList`. */
  isFixed?: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  header: { minHeight: reach.least + space.lg + space.sm + 4, paddingTop: space.lg + 4, paddingBottom: space.sm },
  titles: { flex: 1, paddingLeft: 2 },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xs },
  addLayer: { position: 'absolute', left: 0, right: 0, bottom: space.lg, zIndex: 1, pointerEvents: 'box-none' },
  add: { alignItems: 'flex-end', pointerEvents: 'box-none' },
});

/** A page's content, scrolling under its header. An `isFixed` page may put one where it needs it. */
export function PageScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <Scroller style={use(ContentStyleContext)} onScroll={useHeaderRule()}>
      {children}
    </Scroller>
  );
}

function useTitleType(hasBack: boolean): TypeName {
  if (useWindowDimensions().width < NARROW_UNDER) return hasBack ? 'narrowHeading' : 'narrowTitle';
  return hasBack ? 'heading' : 'title';
}

export function Page({
  title,
  subtitle,
  overline,
  actions,
  add,
  width = 'usual',
  isFixed,
  children,
}: PageProps): ReactNode {
  const onBack = use(BackContext);
  const titleType = useTitleType(Boolean(onBack));
  const [ruleOpacity] = useState(() => new Animated.Value(0));
  const column = { ...styles.column, maxWidth: pageWidth[width] };
  const content = { ...column, ...styles.content, paddingBottom: add ? reach.large + space.xxl : space.xl };
  return (
    <View role="main" style={layout.fill}>
      <Inline style={[column, styles.header]}>
        {onBack && <RoundButton icon="chevron-back" label="Back" onPress={onBack} />}
        <View style={styles.titles}>
          {overline}
          {title !== '' && (
            <Text role="heading" aria-level={1} type={titleType} lines={2}>
              {title}
            </Text>
          )}
          {typeof subtitle === 'string' ? (
            <Text type="small" tone="soft" lines={1}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions}
      </Inline>
      {/* Before the content, so that a keyboard or screen reader needn't pass every row to reach it. */}
      {add && (
        <View style={styles.addLayer}>
          <View style={[column, styles.add]}>
            <Button kind="floating" icon="add" {...add} />
          </View>
        </View>
      )}
      <HeaderRule opacity={ruleOpacity} />
      <HeaderRuleContext value={ruleOpacity}>
        <ContentStyleContext value={content}>
          {isFixed ? children : <PageScroller>{children}</PageScroller>}
        </ContentStyleContext>
      </HeaderRuleContext>
    </View>
  );
}
