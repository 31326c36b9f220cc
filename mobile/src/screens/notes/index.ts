import type { Section } from '../../navigation/section';

declare module '../../navigation/section' {
  interface RouteParams {
    Notes: undefined;
  }
}

export const notesSection: Section = {
  module: 'notes',
  title: 'Notes',
  icon: 'document-text',
  pages: [{ name: 'Notes', path: 'notes', page: () => () => null }],
};
