import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../theme/look';
import { radius } from '../../theme/scale';

const useStyles = themed(({ colours }) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.inset,
    overflow: 'hidden',
  },
}));

interface Props {
  parts: readonly { amount: number; colour: string }[];
  whole: number;
  height?: number;
}

/** Parts of a whole, as one bar. The words beside it say the same. */
export function Meter({ parts, whole, height = 6 }: Props): ReactNode {
  return (
    <View aria-hidden style={[useStyles().track, { height }]}>
      {parts.map(
        ({ amount, colour }) =>
          amount > 0 && (
            <View
              key={colour}
              style={{ width: `${(100 * amount) / whole}%`, minWidth: height, flexShrink: 1, backgroundColor: colour }}
            />
          ),
      )}
    </View>
  );
}
