import { z } from 'zod';
import * as field from '../core/fields';
import { invalid } from '../core/refusal';
import { fitsIn } from '../core/text';
import { itemText, NOTE_LIMITS, TOO_MANY_ITEMS, type NoteContent, type noteFields, type NoteItem } from './note';

export const itemPlacing = z.object({
  itemId: field.id.optional(),
  text: itemText.optional(),
  /** The item that it follows, or null for the top. Without this, a new item goes last and an old one stays put. */
  afterId: field.id.nullable().optional(),
});
export type ItemPlacing = z.output<typeof itemPlacing> & { itemId: string };

/** Adds, rewords or moves one item. Moving one that has been removed does nothing. */
export function withItem(items: readonly NoteItem[], { itemId, text, afterId }: ItemPlacing): NoteItem[] {
  const before = items.find(({ id }) => id === itemId);
  const others = items.filter((item) => item !== before);
  const words = text ?? before?.text;
  if (words === undefined) return others;
  const neighbour = others.findIndex(({ id }) => id === afterId);
  const usualPlace = before ? items.indexOf(before) : others.length;
  const place = afterId === null || neighbour >= 0 ? neighbour + 1 : usualPlace;
  others.splice(place, 0, { id: itemId, text: words, done: before?.done ?? false });
  return others;
}

export function withoutItem(items: readonly NoteItem[], { itemId }: { itemId: string }): NoteItem[] {
  return items.filter(({ id }) => id !== itemId);
}

export function withTick(items: readonly NoteItem[], { itemId, done }: { itemId: string; done: boolean }): NoteItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, done } : item));
}

const TICKED = '✓ ';
const BULLET = /^[-*•✓]\s+/;

/** A line each, without blank lines or the bullets of a pasted list. */
export function itemsInText(text: string): Omit<NoteItem, 'id'>[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => ({ text: line.replace(BULLET, ''), done: line.startsWith(TICKED) }));
}

/** Puts all that a note holds into the form of its type: lines become items, or items become lines. */
export function inFormOfType(
  { type, body, items }: Pick<z.output<typeof noteFields>, 'type' | 'body' | 'items'>,
  newId: (purpose: string) => string,
): Pick<NoteContent, 'body' | 'items'> {
  if (type === 'text') {
    const lines = (items ?? []).map(({ text, done }) => (done ? TICKED + text : text));
    const whole = (body ? [body, ...lines] : lines).join('\n');
    if (!fitsIn(whole, NOTE_LIMITS.body)) throw invalid('type', 'That is too much for one text note.');
    return { body: whole || null, items: [] };
  }
  const all: NonNullable<typeof items> = [...(items ?? []), ...itemsInText(body ?? '')];
  if (all.length > NOTE_LIMITS.items) throw invalid('type', TOO_MANY_ITEMS);
  if (!all.every(({ text }) => fitsIn(text, NOTE_LIMITS.itemText))) {
    throw invalid('type', `An item holds up to ${NOTE_LIMITS.itemText} characters. Split the longer lines first.`);
  }
  const whole = all.map(({ id, text, done = false }, index) => ({ id: id ?? newId(`item ${index}`), text, done }));
  if (new Set(whole.map(({ id }) => id)).size < whole.length) throw invalid('items', 'Two items have the same id.');
  return { body: null, items: whole };
}
