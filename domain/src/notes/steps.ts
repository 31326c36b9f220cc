import { withItem, withoutItem, withTick, type ItemPlacing } from './checklist';
import type { NoteContent } from './note';

/** One thing done in a note's editor: the action that saves it, and its input as typed. */
export type NoteStep =
  | { action: 'edit'; input: Partial<NoteContent> }
  | { action: 'putItem'; input: ItemPlacing }
  | { action: 'removeItem'; input: { itemId: string } }
  | { action: 'tick'; input: { itemId: string; done: boolean } };

function afterStep(content: NoteContent, { action, input }: NoteStep): NoteContent {
  switch (action) {
    case 'edit':
      return { ...content, ...(Boolean(input.body) && { type: 'text', items: [] }), ...input };
    case 'putItem':
      return { ...content, type: 'checklist', items: withItem(content.items, input) };
    case 'removeItem':
      return { ...content, items: withoutItem(content.items, input) };
    case 'tick':
      return { ...content, items: withTick(content.items, input) };
  }
}

/** A note as its typist sees it, with steps that haven't been saved, or that were refused. Nothing is checked. */
export function afterSteps({ type, title, body, items }: NoteContent, steps: readonly NoteStep[]): NoteContent {
  return steps.reduce(afterStep, { type, title, body, items });
}
