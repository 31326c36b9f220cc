import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../theme/look';
import { radius, shadow } from '../theme/scale';
import { Row, type RowProps } from './Row';

const useStyles = themed(({ colours }) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.faint,
    backgroundColor: colours.inset,
    justifyContent: 'center',
  },
  trackOn: { padding: 1, alignItems: 'flex-end', borderColor: colours.accent, backgroundColor: colours.accent },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colours.faint },
  thumbOn: { width: 24, height: 24, backgroundColor: colours.onAccent, boxShadow: shadow.lifted },
}));

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'leading' | 'label' | 'disabled' | 'after'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} {...rest} />;
}
