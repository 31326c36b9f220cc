import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { Prefs } from '@porchlight/domain/account/profile';
import type { TextStyle } from 'react-native';

export type FontName = Prefs['font'];
type Weight = 'regular' | 'bold' | 'heavy';

/** By family name, from the lightest. */
export const FONT_FILES: Record<FontName, Record<string, number>> = {
  rounded: { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold },
  legible: { AtkinsonHyperlegible_400Regular, AtkinsonHyperlegible_700Bold },
  serif: { Lora_400Regular, Lora_700Bold },
  system: {},
};

export function faceOf(font: FontName, weight: Weight): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  if (font === 'system')
    return { fontFamily: 'System', fontWeight: ({ regular: '400', bold: '600', heavy: '700' } as const)[weight] };
  const [regular, bold, heavy = bold] = Object.keys(FONT_FILES[font]);
  return { fontFamily: { regular, bold, heavy }[weight], fontWeight: 'normal' };
}
