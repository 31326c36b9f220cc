import { counted } from '@porchlight/domain/core/text';
import { notes } from '@porchlight/domain/notes/note';
import { useRecords } from '../../state/records';

export function noteCount({ length }: readonly unknown[]): string {
  return length === 0 ? 'No notes yet' : counted(length, 'note');
}

export function useNotesSummary(): string {
  return noteCount(useRecords(notes));
}
