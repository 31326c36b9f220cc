import type { Section } from '../../navigation/section';
import { GroupPage } from './GroupPage';
import { GroupsPage } from './GroupsPage';
import { LazyNoteBoard } from './lazyParts';
import { useNotesSummary } from './noteCount';
import { NotePage } from './NotePage';

declare module '../../navigation/section' {
  interface RouteParams {
    Notes: undefined;
    NoteGroup: { id: string };
    Note: { id: string };
  }
}

export const notesSection: Section = {
  module: 'notes',
  title: 'Notes',
  icon: 'document-text',
  pages: [
    { name: 'Notes', path: 'notes', page: () => GroupsPage },
    { name: 'NoteGroup', path: 'notes/groups/:id', page: () => GroupPage },
    { name: 'Note', path: 'notes/:id', page: () => NotePage, coversTabs: true },
  ],
  useSummary: useNotesSummary,
  preloads: () => [LazyNoteBoard],
};
