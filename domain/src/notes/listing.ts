import { entryOf } from '../core/lists';
import { compareText, fold, searchFor } from '../core/text';
import type { Note } from './note';

const foldedNotes = new WeakMap<Note, string>();

function wordsIn(note: Note): string {
  return entryOf(foldedNotes, note, () =>
    fold([note.title, note.body, ...note.items.map(({ text }) => text)].join(' ')),
  );
}

/** The notes that hold every word of the query, the last edited first. */
export function notesMatching(all: readonly Note[], query: string): Note[] {
  const matches = searchFor(query);
  return all
    .filter((note) => query === '' || matches(wordsIn(note)))
    .sort((a, b) => compareText(b.editedAt, a.editedAt) || compareText(a.title, b.title) || compareText(a.id, b.id));
}
