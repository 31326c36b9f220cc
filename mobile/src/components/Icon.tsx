import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLook, type Tone } from '../theme/look';
import type { Hue } from '../theme/palette';
import { layout } from './layout';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
  /** For an icon that says something that no text beside it does. */
  label?: string;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'soft', colour, label }: Props): ReactNode {
  const { colours } = useLook();
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={colour ?? colours[tone]} {...meaning} />;
});

/** An icon on a tinted square: how a module or a kind of thing is marked. */
export function IconTile({
  name,
  hue,
  size = 40,
  isRound,
}: {
  name: IconName;
  hue: Hue;
  size?: number;
  isRound?: boolean;
}): ReactNode {
  return (
    <View
      style={[
        layout.centred,
        { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3), backgroundColor: hue.tint },
      ]}
    >
      <Icon name={name} size={size / 2} colour={hue.strong} />
    </View>
  );
}
