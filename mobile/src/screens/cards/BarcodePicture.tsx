import { FORMAT_NAMES, shapeOf, type Barcode } from '@porchlight/domain/cards/formats';
import { useMemo, useState, type ReactNode } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { layout } from '../../components/layout';
import { drawBarcode } from './drawBarcode';

const HEIGHTS = {
  till: { bars: 156, stacked: 220, square: 300 },
  preview: { bars: 64, stacked: 96, square: 132 },
};
const WIDEST_BAR = { till: 4, preview: 2 };
/** In points. A code whose bars would be finer than this is turned to run down the screen. */
const FINEST_BAR = 1;
const SHARE_OF_SCREEN_WHEN_TURNED = 0.68;

/** Rounds down to whole pixels, so that every bar has a hard edge and its true width. */
function snapped(points: number): number {
  return Math.floor(points * PixelRatio.get()) / PixelRatio.get() || points;
}

export function BarcodePicture({ format, code, use }: Barcode & { use: keyof typeof HEIGHTS }): ReactNode {
  const drawing = useMemo(() => drawBarcode({ format, code }), [format, code]);
  const [across, setAcross] = useState(0);
  const down = useWindowDimensions().height * SHARE_OF_SCREEN_WHEN_TURNED;
  const shape = shapeOf(format);
  const isBars = shape === 'bars';
  const isTurned = use === 'till' && across > 0 && across < drawing.width * FINEST_BAR && down > across;
  const largestUnit = isBars ? WIDEST_BAR[use] : HEIGHTS[use][shape] / drawing.height;
  const unit = snapped(Math.min((isTurned ? down : across) / drawing.width, largestUnit));
  const width = drawing.width * unit;
  const height = isBars || across === 0 ? HEIGHTS[use][shape] : drawing.height * unit;
  return (
    <View
      accessible
      role="img"
      aria-label={`${FORMAT_NAMES[format]} for ${code}`}
      onLayout={({ nativeEvent }) => setAcross(nativeEvent.layout.width)}
      style={[layout.centred, { height: isTurned ? width : height }]}
    >
      <View style={[{ width, height }, isTurned && { transform: [{ rotate: '90deg' }] }]}>
        <SvgXml xml={drawing.svg} width={width} height={height} preserveAspectRatio="none" />
      </View>
    </View>
  );
}
