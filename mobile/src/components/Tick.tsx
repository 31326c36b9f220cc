import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { themed } from '../theme/look';
import { radius, reach } from '../theme/scale';
import { Icon } from './Icon';
import { layout } from './layout';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
}

const isWeb = Platform.OS === 'web';
const SIZE = 26;

const useStyles = themed(({ colours }) => ({
  reach: { ...layout.centred, width: reach.least, height: reach.least },
  control: isWeb
    ? { width: reach.least, height: reach.least, opacity: 0 }
    : { width: SIZE - 2, height: SIZE - 2, borderRadius: radius.pill, borderWidth: 0, overflow: 'hidden' },
  ring: {
    ...layout.centred,
    position: 'absolute',
    pointerEvents: 'none',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.faint,
  },
  ticked: { borderColor: colours.accent, backgroundColor: colours.accent },
  disabled: { borderColor: colours.line, backgroundColor: colours.inset },
}));

/** expo-checkbox takes the press. Our ring is drawn over it, since its own tick is always white. */
export function Tick({ label, value, onChange, isDisabled }: Props): ReactNode {
  const styles = useStyles();
  const onPhone = isWeb ? {} : { accessibilityLabel: label, hitSlop: (reach.least - SIZE) / 2 + 1 };
  const tick = (
    <View style={styles.reach}>
      <Checkbox value={value} onValueChange={onChange} disabled={isDisabled} style={styles.control} {...onPhone} />
      <View aria-hidden style={[styles.ring, value && styles.ticked, isDisabled && styles.disabled]}>
        {value && <Icon name="checkmark" size={17} tone={isDisabled ? 'soft' : 'onAccent'} />}
      </View>
    </View>
  );
  // In a browser the library gives its input no name, so a label around it does.
  return isWeb ? (
    <label aria-label={label} style={{ borderRadius: radius.pill }}>
      {tick}
    </label>
  ) : (
    tick
  );
}
