import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { paintOf } from '../../theme/binPaints';
import { useLook } from '../../theme/look';

const SIZE = 40;

/** A bin in its own colour. The hairline keeps a black one in sight in the dark. */
export function BinMark({ colour, size = SIZE }: { colour: string; size?: number }): ReactNode {
  const { colours, scheme } = useLook();
  const edge = { borderWidth: 1, borderColor: scheme === 'dark' ? colours.line : colours.card };
  return (
    <View
      style={[layout.centred, edge, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colour }]}
    >
      <Icon name="trash-outline" size={size * 0.52} colour={paintOf(colour).ink} />
    </View>
  );
}

/** Up to three bins, fanned out in the room of one. */
export function BinMarks({ colours }: { colours: readonly string[] }): ReactNode {
  const shown = colours.slice(0, 3);
  const size = shown.length > 1 ? SIZE * 0.66 : SIZE;
  const step = (SIZE - size) / Math.max(1, shown.length - 1);
  return (
    <View style={{ width: SIZE, height: SIZE }}>
      {shown.map((colour, index) => (
        <View key={index} style={{ position: 'absolute', left: index * step, top: index * step }}>
          <BinMark colour={colour} size={size} />
        </View>
      ))}
    </View>
  );
}
