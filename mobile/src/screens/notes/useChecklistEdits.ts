import { shorten } from '@porchlight/domain/core/text';
import { itemsInText } from '@porchlight/domain/notes/checklist';
import { NOTE_LIMITS, TOO_MANY_ITEMS, type NoteItem } from '@porchlight/domain/notes/note';
import { useMemo, useState } from 'react';
import { toast, warn } from '../../components/toast';
import { useDevice } from '../../state/contexts';
import type { NoteTyping } from './typing';

export interface ChecklistEdits {
  tick(itemId: string, done: boolean): void;
  /** Pasted lines become items of their own. */
  type(itemId: string, text: string): void;
  /** Starts an empty item, at the end if no other is named. */
  addAfter(itemId?: string): void;
  move(itemId: string, reordered: readonly NoteItem[]): void;
  remove(itemId: string): void;
  /** Removes an empty item, and puts the cursor in the one above. */
  backOutOf(itemId: string): void;
}

/** A new object each time that the cursor should go to the end of an item. */
export type FocusRequest = Pick<NoteItem, 'id' | 'text'>;

function itemAbove(items: readonly NoteItem[], itemId: string): NoteItem | undefined {
  return items[items.findIndex(({ id }) => id === itemId) - 1];
}

function editsThrough(typing: NoteTyping, newId: () => string, focus: (request: FocusRequest) => void): ChecklistEdits {
  const put = (itemId: string, text?: string, afterId?: string | null): void =>
    typing.take({ action: 'putItem', input: { itemId, text, ...(afterId !== undefined && { afterId }) } });
  const tick = (itemId: string, done: boolean): void => typing.take({ action: 'tick', input: { itemId, done } });
  const drop = (itemId: string): void => typing.take({ action: 'removeItem', input: { itemId } });

  function hasRoomFor(count: number): boolean {
    const hasRoom = typing.items().length + count <= NOTE_LIMITS.items;
    if (!hasRoom) warn(TOO_MANY_ITEMS);
    return hasRoom;
  }

  function insert(afterId: string | undefined, text: string): string {
    const itemId = newId();
    put(itemId, text, afterId);
    focus({ id: itemId, text });
    return itemId;
  }

  return {
    tick,
    type(itemId, typed) {
      const [first = '', ...rest] = /[\r\n]/.test(typed) ? itemsInText(typed).map(({ text }) => text) : [typed];
      if (!hasRoomFor(rest.length)) return;
      put(itemId, first);
      rest.reduce(insert, itemId);
    },
    addAfter(itemId) {
      const last = typing.items().at(-1);
      if (itemId === undefined && last?.text === '') focus({ ...last });
      else if (hasRoomFor(1)) insert(itemId, '');
    },
    move: (itemId, reordered) => put(itemId, undefined, itemAbove(reordered, itemId)?.id ?? null),
    remove(itemId) {
      const items = typing.items();
      const item = items.find(({ id }) => id === itemId);
      drop(itemId);
      if (!item?.text.trim()) return;
      const undo = (): void => {
        put(itemId, item.text, itemAbove(items, itemId)?.id ?? null);
        if (item.done) tick(itemId, true);
      };
      toast(`Removed: ${shorten(item.text, 40)}`, { label: 'Undo', onPress: undo });
    },
    backOutOf(itemId) {
      const above = itemAbove(typing.items(), itemId);
      if (above) focus({ ...above });
      drop(itemId);
    },
  };
}

/** The edits never change, so a keystroke redraws only its own line. */
export function useChecklistEdits(typing: NoteTyping): [ChecklistEdits, FocusRequest | undefined] {
  const { newKey } = useDevice();
  const [focusRequest, focus] = useState<FocusRequest>();
  return [useMemo(() => editsThrough(typing, newKey, focus), [typing, newKey]), focusRequest];
}
