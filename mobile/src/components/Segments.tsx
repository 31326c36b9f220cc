import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themed } from '../theme/look';
import { radius, reach, shadow, space } from '../theme/scale';
import { useTextScale } from '../theme/useTextScale';
import { Badge } from './Chip';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange(value: Value): unknown;
}

/** Room for one word, at the usual text size. */
const NARROWEST_SEGMENT = 66;

const useStyles = themed(({ colours }) => ({
  track: { flexDirection: 'row', backgroundColor: colours.inset, borderRadius: radius.md, paddingHorizontal: 2 },
  reach: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: reach.least,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
    borderRadius: radius.md,
  },
  half: { width: '50%' },
  segment: {
    ...layout.centred,
    flexGrow: 1,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colours.raised, boxShadow: shadow.lifted },
}));

/** Segments share the width evenly until a label needs more, so that none is cut off. Too many for one line go in pairs. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const isPaired = options.length * NARROWEST_SEGMENT * useTextScale() > useWindowDimensions().width;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isPaired && layout.wrap]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.reach, isPaired ? styles.half : { minWidth: `${80 / options.length}%` }]}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text type="label" tone={isChosen ? 'ink' : 'soft'} isCentred>
                {option.label}
              </Text>
              <Badge count={option.count ?? 0} tone="accent" />
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
