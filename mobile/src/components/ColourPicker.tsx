import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '../state/useForm';
import { useLook } from '../theme/look';
import type { NamedColour } from '../theme/palette';
import { radius, reach } from '../theme/scale';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Inline, layout } from './layout';
import { Tap } from './Tap';

const styles = StyleSheet.create({
  ring: {
    width: reach.least,
    height: reach.least,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: 'transparent',
  },
  swatch: { ...layout.centred, flex: 1, borderRadius: radius.pill },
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
      <Inline wraps gap="xs" role="radiogroup" aria-label={label}>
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
              style={[styles.ring, isChosen && { borderColor: strong }]}
            >
              <View style={[styles.swatch, { backgroundColor: pastelOf?.(colour.value) ?? strong }]}>
                {isChosen && <Icon name="checkmark" tone={pastelOf ? 'ink' : 'onAccent'} />}
              </View>
            </Tap>
          );
        })}
      </Inline>
    </Labelled>
  );
}
