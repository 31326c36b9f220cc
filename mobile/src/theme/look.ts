import type { Prefs } from '@porchlight/domain/account/profile';
import { boundedMemo, entryOf } from '@porchlight/domain/core/lists';
import { StyleSheet, type TextStyle } from 'react-native';
import { requiredContext } from '../state/requiredContext';
import { blend, readableOn } from './colourMaths';
import { faceOf } from './fonts';
import { ACCENTS, GROUNDS, HUES, PEOPLE_HUES, STAR, type Hue, type HueName, type Scheme } from './palette';
import { TYPE_SCALE, type TypeName } from './scale';

export type Tone = 'ink' | 'soft' | 'faint' | 'accent' | 'onAccent' | 'good' | 'warning' | 'danger' | 'star' | 'page';

/** Every colour and text style, for one person's choices. */
export interface Look {
  /** Changes whenever the look does, for libraries that read their styles only once. */
  id: string;
  scheme: Scheme;
  fontScale: number;
  colours: (typeof GROUNDS)['light'] & Record<Tone | 'accentTint', string>;
  hues: Record<HueName | 'accent', Hue>;
  type: Record<TypeName, TextStyle & { fontSize: number; lineHeight: number }>;
  /** A stored colour, as it should be drawn in this scheme. */
  hueOf(colour: string): Hue;
  hueOfPerson(person: { colourIndex: number }): Hue;
}

function mapValues<Key extends string, From, To>(
  source: Record<Key, From>,
  change: (value: From) => To,
): Record<Key, To> {
  return Object.fromEntries(Object.entries<From>(source).map(([key, value]) => [key, change(value)])) as Record<
    Key,
    To
  >;
}

export function composeLook(
  scheme: Scheme,
  { accent: chosen, font, fontScale }: Pick<Prefs, 'accent' | 'font' | 'fontScale'>,
): Look {
  const grounds = GROUNDS[scheme];
  const known = boundedMemo<string, Hue>(200);
  const hueOf = (colour: string): Hue =>
    known(colour, () => {
      const dark =
        ACCENTS.find(({ value }) => value === colour)?.dark ??
        Object.values(HUES).find(({ light }) => light.strong === colour)?.dark.strong;
      const base = scheme === 'dark' ? (dark ?? colour) : colour;
      const tint = blend(base, grounds.card, 0.14);
      return { strong: readableOn(tint, base, grounds.ink), tint };
    });
  const hues = {
    ...mapValues(HUES, (hue) => hue[scheme]),
    accent: chosen === HUES.porch.light.strong ? HUES.porch[scheme] : hueOf(chosen),
  };
  const { accent, good, warning, danger } = hues;
  const personHue = (index: number): HueName => PEOPLE_HUES[index % PEOPLE_HUES.length] ?? 'quiet';
  return {
    id: [scheme, chosen, font, fontScale].join(),
    scheme,
    fontScale,
    colours: {
      ...grounds,
      ...mapValues({ accent, good, warning, danger }, (hue) => hue.strong),
      accentTint: accent.tint,
      star: STAR[scheme],
    },
    hues,
    type: mapValues<TypeName, (typeof TYPE_SCALE)[TypeName], Look['type'][TypeName]>(
      TYPE_SCALE,
      ({ size, line, weight }) => {
        // Titles are large already, so they grow by half as much.
        const scale = weight === 'heavy' ? (1 + fontScale) / 2 : fontScale;
        return { ...faceOf(font, weight), fontSize: size * scale, lineHeight: Math.round(line * scale) };
      },
    ),
    hueOf,
    hueOfPerson({ colourIndex }) {
      const lap = Math.floor(colourIndex / PEOPLE_HUES.length);
      if (lap === 0) return hues[personHue(colourIndex)];
      return hueOf(
        blend(HUES[personHue(colourIndex)].light.strong, HUES[personHue(colourIndex + lap)].light.strong, 0.55),
      );
    },
  };
}

export const [LookContext, useLook] = requiredContext<Look>('look');

/** Makes a hook for styles that depend on the look. They are built once for each look. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(build: (look: Look) => Styles): () => Styles {
  const built = new WeakMap<Look, Styles>();
  return function useStyles() {
    const look = useLook();
    return entryOf(built, look, () => StyleSheet.create(build(look)));
  };
}
