import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../theme/look';
import { radius, reach, space } from '../theme/scale';
import { Inline, layout } from './layout';
import { Revealed } from './Scroller';
import { Text } from './Text';

/** The box that every kind of field is drawn in. */
export const useFieldStyles = themed(({ colours }) => ({
  group: { gap: 6 },
  // As tall as a link, so that fields side by side stay level when only one has an aside.
  caption: { minHeight: 20 },
  box: {
    ...layout.inline,
    gap: space.sm,
    minHeight: reach.usual,
    paddingLeft: space.md + 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
  wrong: { borderColor: colours.danger, boxShadow: `0 0 0 1px ${colours.danger}` },
}));

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  /** Sits to the right of the label. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, aside, children }: Props): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <Inline style={styles.caption}>
          <Text type="label" tone="soft" style={layout.fill}>
            {label}
          </Text>
          {aside}
        </Inline>
      )}
      {children}
      {error ? (
        <Revealed>
          <Text role="alert" aria-live="assertive" type="small" tone="danger">
            {error}
          </Text>
        </Revealed>
      ) : (
        Boolean(hint) && (
          <Text type="small" tone="faint">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
