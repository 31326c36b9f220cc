import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';

export const NOTE_LIMITS = { body: 20_000, items: 200, itemText: 500 } as const;
export const TOO_MANY_ITEMS = `A checklist can have up to ${NOTE_LIMITS.items} items.`;

export const groupFields = z.object({ name: field.name('Give the group a name.') });

const groupSchema = groupFields.extend({ ...inHousehold, createdBy: field.id });
export type NoteGroup = z.output<typeof groupSchema>;

export const noteGroups: Collection<NoteGroup> = {
  name: 'note-groups',
  noun: 'group',
  space: 'household',
  module: 'notes',
  schema: groupSchema,
  event: () => 'note-group.changed',
  author: (group) => group.createdBy,
};

export const itemText = field.line(NOTE_LIMITS.itemText).min(1, 'Type something for the item.');

const itemSchema = z.object({ id: field.id, text: itemText, done: z.boolean() });
export type NoteItem = z.output<typeof itemSchema>;

export const noteFields = z.object({
  groupId: field.id,
  type: z.enum(['text', 'checklist']),
  title: field.name('Give the note a title.'),
  /** Exactly as it was typed, since it is saved in mid-sentence. Null in a checklist. */
  body: field.text(NOTE_LIMITS.body).nullable(),
  items: z
    .array(itemSchema.partial({ id: true, done: true }))
    .max(NOTE_LIMITS.items, TOO_MANY_ITEMS)
    .nullable(),
  colour: field.colour.nullable(),
});

const noteSchema = noteFields.extend({
  ...inHousehold,
  /** Empty in a text note. */
  items: z.array(itemSchema),
  createdBy: field.id,
  editedBy: field.id,
  editedAt: field.instant,
  lockedBy: field.id.nullable(),
  /** When the lock was taken or last renewed. A lapsed lock stays here until someone next writes. */
  lockedAt: field.instant.nullable(),
});
export type Note = z.output<typeof noteSchema>;
export type NoteContent = Pick<Note, 'type' | 'title' | 'body' | 'items'>;

export const UNLOCKED = { lockedBy: null, lockedAt: null };

export const notes: Collection<Note> = {
  name: 'notes',
  noun: 'note',
  space: 'household',
  module: 'notes',
  schema: noteSchema,
  event(before, after) {
    if (!before || !after || before.lockedBy === after.lockedBy) return 'note.changed';
    return after.lockedBy === null ? 'note.unlocked' : 'note.locked';
  },
  parent: { collection: noteGroups, field: 'groupId' },
  author: (note) => note.createdBy,
  withoutMember: releasedBy,
};

export function releasedBy(note: Note, userId: string): Note {
  return note.lockedBy === userId ? { ...note, ...UNLOCKED } : note;
}
