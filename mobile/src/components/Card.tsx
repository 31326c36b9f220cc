import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themed } from '../theme/look';
import { radius, shadow, space } from '../theme/scale';
import { Tap } from './Tap';

const useStyles = themed(({ colours }) => ({
  card: {
    backgroundColor: colours.card,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: shadow.resting,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  // Every row draws the line above it, and the first one's is pulled out of sight.
  row: { borderTopColor: colours.line, borderTopWidth: 1, marginTop: -1 },
}));

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
  label?: string;
}

export function Card({ children, style, onPress, label }: Props): ReactNode {
  const styles = useStyles();
  const all = [styles.card, styles.padded, style];
  return onPress ? (
    <Tap onPress={onPress} label={label} style={all}>
      {children}
    </Tap>
  ) : (
    <View style={all}>{children}</View>
  );
}

/** A card of rows, with a line between each. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
    </View>
  );
}
