import type { Recipe } from '@porchlight/domain/recipes/recipe';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconTile, type IconName } from '../../components/Icon';
import { layout } from '../../components/layout';
import { PhotoView, type PhotoViewProps } from '../../components/PhotoView';
import { themed } from '../../theme/look';
import { usePictureHue } from '../../theme/pictureHues';
import { radius, shadow } from '../../theme/scale';

const DISH_ICONS: [RegExp, IconName][] = [
  [/pizza/i, 'pizza'],
  [/fish|salmon|tuna|\bcod\b|haddock|mackerel|trout|prawn/i, 'fish'],
  [/burger/i, 'fast-food'],
  [/ice cream|sorbet|sundae|lollies/i, 'ice-cream'],
  [/\beggs?\b|omelette|frittata|quiche/i, 'egg'],
  [/salad|slaw|pesto|greens/i, 'leaf'],
  [/apple|fruit|crumble/i, 'nutrition'],
  [/\b(tea|chai|coffee|cocoa|hot chocolate)$/i, 'cafe'],
  [/chilli|curry|barbecue|bbq|grill/i, 'flame'],
];

const CHECK = 18;
const OFFSETS = Array.from({ length: 32 }, (_, index) => index * CHECK * 2 + CHECK / 2);
const LENGTH = OFFSETS.length * CHECK * 2;
const GINGHAM = [OFFSETS.map((x) => `M${x} 0V${LENGTH}`).join(''), OFFSETS.map((y) => `M0 ${y}H${LENGTH}`).join('')];

const useStyles = themed(({ colours }) => ({
  plate: { borderRadius: radius.pill, backgroundColor: colours.card, boxShadow: shadow.lifted },
}));

interface Props extends PhotoViewProps {
  of: Recipe | undefined;
  plateSize: number;
}

/** A recipe's photo or, until it has one, a plate on a checked tablecloth. */
export function DishPicture({ plateSize, style, ...photo }: Props): ReactNode {
  const styles = useStyles();
  const title = photo.of?.title;
  const hue = usePictureHue(title, 'recipes');
  const icon = DISH_ICONS.find(([words]) => words.test(title ?? ''))?.[1] ?? 'restaurant';
  return (
    <PhotoView {...photo} style={[layout.centred, { backgroundColor: hue.tint }, style]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {GINGHAM.map((stripes, index) => (
          <Path key={index} d={stripes} stroke={hue.strong} strokeOpacity={0.09} strokeWidth={CHECK} />
        ))}
      </Svg>
      <View style={[styles.plate, { padding: plateSize * 0.13 }]}>
        <IconTile name={icon} hue={hue} size={plateSize * 0.74} isRound />
      </View>
    </PhotoView>
  );
}
