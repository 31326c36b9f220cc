import type { ReactNode } from 'react';
import { IconButton } from './Button';

interface Props<Item> {
  /** What is moved, for the buttons' names. */
  name: string;
  items: readonly Item[];
  index: number;
  onChange(items: Item[]): unknown;
}

/** Reorders a list a step at a time, which works alike by touch, mouse, keyboard and screen reader. */
export function MoveButtons<Item>({ name, items, index, onChange }: Props<Item>): ReactNode {
  function moveTo(place: number): unknown {
    const moved = [...items];
    moved.splice(place, 0, ...moved.splice(index, 1));
    return onChange(moved);
  }
  return (
    <>
      <IconButton
        icon="chevron-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={`Move ${name} down`}
        disabled={index === items.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </>
  );
}
