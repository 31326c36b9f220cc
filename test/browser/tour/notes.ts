import { field, row } from '../controls';
import type { Stop } from './stop';

export const NOTES_STOPS: Stop[] = [
  ['notes', '/notes'],
  ['notes-group', '/notes', 'Around the house', (page) => row(page, /^Stopcock/).waitFor()],
  ['notes-text', '/notes', 'Around the house', /^Dog sitter/],
  ['notes-checklist', '/notes', 'Trips', /^Camping kit/],
  ['notes-locked', '/notes', 'Around the house', /^Garden jobs/],
  ['notes-reorder', '/notes', 'Trips', /^Camping kit/, 'Reorder'],
  ['notes-options', '/notes', 'Trips', /^Camping kit/, 'Note options'],
  ['notes-delete', '/notes', 'Trips', /^Camping kit/, 'Note options', 'Delete note'],
  ['notes-search', '/notes', (page) => field(page, 'Search all notes').fill('pepper')],
  ['notes-new', '/notes', 'Add note'],
  ['notes-new-group', '/notes', 'Add group'],
  ['notes-edit-group', '/notes', 'School', 'Edit group'],
];
