import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/scale';
import { useTextScale } from '../theme/useTextScale';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  across: { flexDirection: 'row' },
});

type Props = ViewProps & { gap?: keyof typeof space };

export function Stack({ gap = 'md', style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}

export function Inline({ gap = 'sm', wraps, style, ...rest }: Props & { wraps?: boolean }): ReactNode {
  return <View style={[layout.inline, { columnGap: space[gap] }, wraps && layout.wrap, style]} {...rest} />;
}

/** Room for a date field or a button. */
const NARROWEST_COLUMN = 116;

/** Children side by side in equal shares. Those narrower than `least`, which grows with the text, drop to the next line. */
export function Columns({
  gap = 'md',
  least = NARROWEST_COLUMN,
  children,
}: Pick<Props, 'gap' | 'children'> & { least?: number }): ReactNode {
  const flexBasis = least * useTextScale();
  return (
    <View style={[layout.across, layout.wrap, { gap: space[gap] }]}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>,
      )}
    </View>
  );
}

/** Rows of equal cells. A short last row keeps the cells' width. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactNode {
  const half = space.md / 2;
  return (
    <View style={[layout.across, layout.wrap, { margin: -half }]}>
      {Children.map(
        children,
        (child) => child && <View style={{ width: `${100 / columns}%`, padding: half }}>{child}</View>,
      )}
    </View>
  );
}
