import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { pageWidth, reach, space } from '../theme/scale';
import { Button, RoundButton, type ButtonAction } from './Button';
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
  addLayer: { position: 'absolute', left: 0, right: 0, bottom: space.lg, pointerEvents: 'box-none' },
  add: { alignItems: 'flex-end', pointerEvents: 'box-none' },
});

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
  const column = { ...styles.column, maxWidth: pageWidth[width] };
  const content = { ...column, ...styles.content, paddingBottom: add ? reach.large + space.xxl : space.xl };
  return (
    <View role="main" style={layout.fill}>
      <Inline style={[column, styles.header]}>
        {onBack && <RoundButton icon="chevron-back" label="Back" onPress={onBack} />}
        <View style={styles.titles}>
          {overline}
          {title !== '' && (
            <Text role="heading" aria-level={1} type={onBack ? 'heading' : 'title'} lines={2}>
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
      {isFixed ? (
        <ContentStyleContext value={content}>{children}</ContentStyleContext>
      ) : (
        <Scroller style={content}>{children}</Scroller>
      )}
      {add && (
        <View style={styles.addLayer}>
          <View style={[column, styles.add]}>
            <Button kind="floating" icon="add" {...add} />
          </View>
        </View>
      )}
    </View>
  );
}
