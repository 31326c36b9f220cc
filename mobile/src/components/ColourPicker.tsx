import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '../state/useForm';
import { useLook } from '../theme/look';
import type { NamedColour } from '../theme/palette';
import { radius, reach, space } from '../theme/scale';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { layout } from './layout';
import { Tap } from './Tap';

const WIDEST_PLACE = reach.least + space.lg;

const styles = StyleSheet.create({
  // They give a little on the narrowest phones, where the last would be left on a line of its own.
  reach: { width: reach.least, minHeight: reach.least, flexShrink: 1, justifyContent: 'center' },
  ring: {
    aspectRatio: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: 'transparent',
  },
  swatch: { ...layout.centred, flex: 1, borderWidth: 1, borderRadius: radius.pill },
});

export function ColourPicker({
  label = 'Colour',
  colours,
  pastelOf,
  value,
  onChange,
  error,
}: FieldBinding<string> & {
  label?: string;
  colours: readonly NamedColour[];
  /** For colours that are only ever seen as a pale ground. */
  pastelOf?(value: string): string;
}): ReactNode {
  const { hueOf } = useLook();
  return (
    <Labelled label={label} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[layout.inline, layout.spread, { maxWidth: colours.length * WIDEST_PLACE }]}
      >
        {colours.map((colour) => {
          const isChosen = colour.value === value;
          const { strong } = hueOf(colour.value);
          return (
            <Tap
              key={colour.value}
              role="radio"
              aria-checked={isChosen}
              label={colour.name}
              onPress={() => onChange(colour.value)}
              style={styles.reach}
            >
              <View style={[styles.ring, isChosen && { borderColor: strong }]}>
                <View
                  style={[styles.swatch, { backgroundColor: pastelOf?.(colour.value) ?? strong, borderColor: strong }]}
                >
                  {isChosen && <Icon name="checkmark" tone={pastelOf ? 'ink' : 'onAccent'} />}
                </View>
              </View>
            </Tap>
          );
        })}
      </View>
    </Labelled>
  );
}
