import type { Note } from '@porchlight/domain/notes/note';
import type { Option } from '../../components/Segments';

export const NOTE_TYPES: Option<Note['type']>[] = [
  { value: 'text', label: 'Text' },
  { value: 'checklist', label: 'Checklist' },
];
