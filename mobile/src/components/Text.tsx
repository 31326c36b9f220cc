import { boundedMemo } from '@porchlight/domain/core/lists';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { themed, useLook, type Tone } from '../theme/look';
import { MOST_SYSTEM_SCALE, type TypeName } from '../theme/scale';

interface Props extends TextProps {
  type?: TypeName;
  tone?: Tone;
  /** A hue's colour, in place of a tone. */
  colour?: string;
  lines?: number;
  isCentred?: boolean;
  isStruck?: boolean;
}

const useStyles = themed(({ type }) => ({
  ...type,
  base: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
}));

const inks = boundedMemo<string, TextStyle>(500);

/** A browser draws a registered style much faster than an inline one. */
function inkOf(color: string): TextStyle {
  return inks(color, () => StyleSheet.create({ ink: { color } }).ink);
}

export function Text({
  type = 'body',
  tone = 'ink',
  colour,
  lines,
  isCentred,
  isStruck,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useLook();
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={MOST_SYSTEM_SCALE}
      style={[
        styles.base,
        styles[type],
        inkOf(colour ?? colours[tone]),
        isCentred && styles.centred,
        isStruck && styles.struck,
        style,
      ]}
      {...rest}
    />
  );
}
