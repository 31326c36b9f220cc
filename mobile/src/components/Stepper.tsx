import type { ReactNode } from 'react';
import { RoundButton } from './Button';
import { Inline, layout } from './layout';
import { Text } from './Text';

interface Props {
  /** The value in words, such as "Every 2 weeks". */
  text: string;
  /** What is counted, for the buttons' names. */
  noun: string;
  value: number;
  most: number;
  onChange(value: number): void;
}

/** A small whole number, from 1. */
export function Stepper({ text, noun, value, most, onChange }: Props): ReactNode {
  return (
    <Inline>
      <Text type="strong" aria-live="polite" style={layout.fill}>
        {text}
      </Text>
      <RoundButton icon="remove" label={`Fewer ${noun}`} disabled={value <= 1} onPress={() => onChange(value - 1)} />
      <RoundButton icon="add" label={`More ${noun}`} disabled={value >= most} onPress={() => onChange(value + 1)} />
    </Inline>
  );
}
